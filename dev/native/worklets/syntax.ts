// Recognises the functions that the worklets Babel plugin moves to the UI thread.

import ts from 'typescript';

/** The plugin converts a function that is passed to one of these. */
const WORKLET_CONSUMERS = new Set([
  'runOnUI',
  'runOnUIAsync',
  'runOnUISync',
  'scheduleOnUI',
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedScrollHandler',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
  'withDecay',
  'withRepeat',
  'withSpring',
  'withTiming',
]);
const GESTURE_CALLBACK_PATTERN =
  /^on(Begin|Start|End|Finalize|Update|Change|Touches\w+)$/;

export type FunctionNode =
  | ts.ArrowFunction
  | ts.FunctionDeclaration
  | ts.FunctionExpression
  | ts.MethodDeclaration;

export function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isArrowFunction(node) ||
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isMethodDeclaration(node)
  );
}

/** Types are skipped, since they do not run. */
export function listDescendants(root: ts.Node): ts.Node[] {
  const nodes: ts.Node[] = [];
  ts.forEachChild(root, function visitNode(node) {
    if (ts.isTypeNode(node)) return;
    nodes.push(node);
    ts.forEachChild(node, visitNode);
  });
  return nodes;
}

export function getCalleeName({ expression }: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression)
    ? expression.name.text
    : expression.getText();
}

/** The call that has `node` as an argument. */
export function getReceivingCall(node: ts.Node): ts.CallExpression | null {
  const { parent } = node;
  return ts.isCallExpression(parent) && parent.expression !== node
    ? parent
    : null;
}

export function isInside(node: ts.Node, ancestor: ts.Node): boolean {
  return (
    ts.findAncestor(node, candidate => candidate === ancestor) !== undefined
  );
}

function hasWorkletDirective(node: ts.Node | undefined): boolean {
  if (!node || !(ts.isBlock(node) || ts.isSourceFile(node))) return false;
  return /^['"]worklet['"]/.test(node.statements[0]?.getText() ?? '');
}

function isUiThreadGestureCallback(call: ts.CallExpression): boolean {
  if (!GESTURE_CALLBACK_PATTERN.test(getCalleeName(call))) return false;
  let chain: ts.Node = call;
  while (ts.isPropertyAccessExpression(chain.parent))
    chain = chain.parent.parent;
  const text = chain.getText();
  return text.startsWith('Gesture.') && !text.includes('.runOnJS(true)');
}

export function isWorklet(node: ts.Node): node is FunctionNode {
  if (!isFunctionNode(node)) return false;
  if (hasWorkletDirective(node.body)) return true;
  if (hasWorkletDirective(node.getSourceFile())) return true;
  const call = getReceivingCall(node);
  if (call === null) return false;
  return (
    WORKLET_CONSUMERS.has(getCalleeName(call)) ||
    isUiThreadGestureCallback(call)
  );
}

export function runsOnUiThread(node: ts.Node): boolean {
  return ts.findAncestor(node, isWorklet) !== undefined;
}
