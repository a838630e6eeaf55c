// Finds the functions that an expression can refer to, also through an
// interface, a parameter or a table, by following assignments between types.

import ts from 'typescript';

export type TargetResolver = (expression: ts.Node) => ts.Node[];

function listSignatures(type: ts.Type | undefined): ts.Node[] {
  if (type === undefined) return [];
  return (type.isUnion() ? type.types : [type])
    .flatMap(member => member.getCallSignatures())
    .flatMap(signature => signature.declaration ?? []);
}

/** The type of the variable, property or parameter that receives `node`. */
function getDestinationType(node: ts.Node, checker: ts.TypeChecker) {
  if (
    ts.isMethodDeclaration(node) &&
    ts.isObjectLiteralExpression(node.parent)
  ) {
    const property = checker
      .getContextualType(node.parent)
      ?.getNonNullableType()
      .getProperty(node.name.getText());
    return property && checker.getTypeOfSymbol(property);
  }
  const mayBeFunction =
    ts.isArrowFunction(node) ||
    ts.isFunctionExpression(node) ||
    ts.isIdentifier(node) ||
    ts.isPropertyAccessExpression(node) ||
    ts.isCallExpression(node);
  return mayBeFunction ? checker.getContextualType(node) : undefined;
}

export function createTargetResolver(
  nodes: readonly ts.Node[],
  checker: ts.TypeChecker
): TargetResolver {
  const sourcesBySignature = new Map<ts.Node, ts.Node[]>();
  for (const node of nodes) {
    for (const signature of listSignatures(getDestinationType(node, checker))) {
      // A library's callback type is shared by unrelated callers.
      if (signature.getSourceFile().isDeclarationFile) continue;
      sourcesBySignature.set(signature, [
        ...(sourcesBySignature.get(signature) ?? []),
        ...listSignatures(checker.getTypeAtLocation(node)),
      ]);
    }
  }

  return expression => {
    const targets = new Set(
      listSignatures(checker.getTypeAtLocation(expression))
    );
    // Iteration also visits the entries that it adds.
    for (const target of targets) {
      sourcesBySignature.get(target)?.forEach(source => targets.add(source));
    }
    return [...targets];
  };
}
