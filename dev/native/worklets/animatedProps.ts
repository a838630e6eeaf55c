// On a phone, animated props bypass react-native-svg's JavaScript parsing, so
// only those that it passes to native code unchanged can be animated.

import ts from 'typescript';

import { getCalleeName } from './syntax';

const SAFE_PROP_NAMES = new Set([
  'd',
  'ry',
  'opacity',
  'fillOpacity',
  'strokeWidth',
  'strokeDashoffset',
]);

/** Only `[{ rotate: '5deg' }]` works: neither an SVG string nor a matrix does. */
function isTransformList(type: ts.Type, checker: ts.TypeChecker): boolean {
  const elementType = type.getNumberIndexType();
  return (
    elementType !== undefined &&
    checker.isTypeAssignableTo(elementType, checker.getNonPrimitiveType())
  );
}

export function checkAnimatedProps(
  node: ts.Node,
  checker: ts.TypeChecker
): string[] {
  if (
    !ts.isCallExpression(node) ||
    getCalleeName(node) !== 'useAnimatedProps'
  ) {
    return [];
  }
  return node.arguments
    .flatMap(updater => checker.getTypeAtLocation(updater).getCallSignatures())
    .map(signature => signature.getReturnType())
    .flatMap(type => (type.isUnion() ? type.types : [type]))
    .flatMap(type => type.getProperties())
    .filter(prop =>
      prop.name === 'transform'
        ? !isTransformList(checker.getTypeOfSymbol(prop), checker)
        : !SAFE_PROP_NAMES.has(prop.name)
    )
    .map(prop => `this form of ${prop.name} cannot be animated on a phone`);
}
