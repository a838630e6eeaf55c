// What a worklet must not do. Each mistake passes in Jest and in the browser,
// where there is one thread, and fails on a phone.

import ts from 'typescript';

import type { TargetResolver } from './callTargets';
import {
  type FunctionNode,
  getCalleeName,
  getReceivingCall,
  isFunctionNode,
  isInside,
  runsOnUiThread,
} from './syntax';

interface RuleContext {
  checker: ts.TypeChecker;
  resolveTargets: TargetResolver;
  /** The outermost worklet around the node. */
  worklet: FunctionNode;
}

/** Returns the problem with `node`, or null. */
type WorkletRule = (node: ts.Node, context: RuleContext) => string | null;

/** Files that declare what the UI runtime has: the language, and the libraries. */
const UI_RUNTIME_FILE_PATTERN =
  /node_modules\/(typescript\/lib|react-native-(reanimated|worklets)\/|react-native\/src\/types\/globals)/;
const THREAD_SWITCHES = ['scheduleOnRN', 'runOnJS'];

function isPlainFunction(target: ts.Node): boolean {
  const { fileName, isDeclarationFile } = target.getSourceFile();
  if (isDeclarationFile) return !UI_RUNTIME_FILE_PATTERN.test(fileName);
  return isFunctionNode(target) && !runsOnUiThread(target);
}

/** The declaration of a variable that the worklet copies into its closure. */
function findCapturedDeclaration(
  node: ts.Node,
  { checker, worklet }: RuleContext
) {
  if (!ts.isIdentifier(node)) return null;
  const symbol = ts.isShorthandPropertyAssignment(node.parent)
    ? checker.getShorthandAssignmentValueSymbol(node.parent)
    : checker.getSymbolAtLocation(node);
  const bindingFlags = ts.SymbolFlags.Variable | ts.SymbolFlags.Function;
  if (!symbol?.valueDeclaration || !(symbol.flags & bindingFlags)) return null;
  const declaration = symbol.valueDeclaration;
  const isInSameFile = declaration.getSourceFile() === node.getSourceFile();
  return isInSameFile && !isInside(declaration, worklet) ? declaration : null;
}

const checkPlainFunctionUse: WorkletRule = (node, { resolveTargets }) => {
  if (!ts.isCallExpression(node.parent)) return null;
  const receivingCall = getReceivingCall(node);
  if (receivingCall && THREAD_SWITCHES.includes(getCalleeName(receivingCall))) {
    return null;
  }
  const target = resolveTargets(node).find(isPlainFunction);
  if (target === undefined) return null;
  const fileName = target
    .getSourceFile()
    .fileName.split('/')
    .slice(-2)
    .join('/');
  return `${node.getText()} is not a worklet (${fileName})`;
};

const checkCaptureOrder: WorkletRule = (node, context) => {
  const declaration = findCapturedDeclaration(node, context);
  if (declaration === null || declaration.pos < context.worklet.end)
    return null;
  const getScope = ({ parent }: ts.Node) =>
    ts.findAncestor(parent, isFunctionNode);
  return getScope(declaration) === getScope(context.worklet)
    ? `${node.getText()} is captured before it is defined`
    : null;
};

const checkCapturedAssignment: WorkletRule = (node, context) => {
  const { parent } = node;
  const isAssigned =
    ts.isBinaryExpression(parent) &&
    parent.left === node &&
    parent.operatorToken.kind >= ts.SyntaxKind.FirstAssignment &&
    parent.operatorToken.kind <= ts.SyntaxKind.LastAssignment;
  const isIncremented =
    (ts.isPrefixUnaryExpression(parent) ||
      ts.isPostfixUnaryExpression(parent)) &&
    [ts.SyntaxKind.PlusPlusToken, ts.SyntaxKind.MinusMinusToken].includes(
      parent.operator
    );
  return (isAssigned || isIncremented) && findCapturedDeclaration(node, context)
    ? `${node.getText()} is assigned, but a worklet has only a copy of it`
    : null;
};

export const WORKLET_RULES = [
  checkPlainFunctionUse,
  checkCaptureOrder,
  checkCapturedAssignment,
];
