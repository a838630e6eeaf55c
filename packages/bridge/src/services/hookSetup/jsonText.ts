// Edits JSON as text, so that the rest of a file keeps its order and layout.

import {
  applyEdits,
  modify,
  parse,
  parseTree,
  printParseErrorCode,
  type JSONPath,
  type Node,
  type ParseError,
} from 'jsonc-parser';

/** Unlike JSON.parse on Node 18, names the line of a syntax error. */
export function parseStrictJson(text: string): unknown {
  const errors: ParseError[] = [];
  const value: unknown = parse(text, errors, { disallowComments: true });
  if (errors[0] === undefined) return value;
  const lineNumber = text.slice(0, errors[0].offset).split('\n').length;
  const reason = printParseErrorCode(errors[0].error);
  throw new Error(`line ${lineNumber} is not valid JSON (${reason})`);
}

/**
 * Returns the property or array element at path. Throws on a repeated key: an
 * edit would go to the first one, but a reader takes the last.
 */
function findEntry(text: string, path: JSONPath): Node | undefined {
  let entry = parseTree(text);
  for (const segment of path) {
    const container = entry?.type === 'property' ? entry.children?.[1] : entry;
    const matches = (container?.children ?? []).filter((child, index) =>
      child.type === 'property'
        ? child.children?.[0]?.value === segment
        : index === segment
    );
    if (matches.length > 1) throw new Error(`"${segment}" appears twice`);
    [entry] = matches;
  }
  return entry;
}

/** Creates missing parents. An index of -1 appends to an array. */
export function setValue(text: string, path: JSONPath, value: unknown): string {
  // Called only for its check of repeated keys.
  findEntry(text, path);
  const indentation = /^[ \t]+(?=")/m.exec(text)?.[0] ?? '  ';
  const insertSpaces = !indentation.startsWith('\t');
  const formattingOptions = { insertSpaces, tabSize: indentation.length };
  return applyEdits(text, modify(text, path, value, { formattingOptions }));
}

/** jsonc-parser's own removal corrupts an array with no space before its `]`. */
export function removeValue(text: string, path: JSONPath): string {
  const entry = findEntry(text, path);
  const parent = entry?.parent;
  if (!entry || !parent?.children) {
    throw new Error(`${path.join('.')} does not exist`);
  }
  const getEndOffset = (node: Node) => node.offset + node.length;
  const removeRange = (startOffset: number, endOffset: number) =>
    text.slice(0, startOffset) + text.slice(endOffset);

  const index = parent.children.indexOf(entry);
  const previous = parent.children[index - 1];
  const next = parent.children[index + 1];
  if (previous) return removeRange(getEndOffset(previous), getEndOffset(entry));
  if (next) return removeRange(entry.offset, next.offset);
  return removeRange(parent.offset + 1, getEndOffset(parent) - 1);
}
