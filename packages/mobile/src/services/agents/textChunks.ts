// Splits long text into chunks that are cheap to parse and to lay out.

import {
  MAX_CHUNK_LENGTH,
  MAX_CHUNK_LINE_COUNT,
  TARGET_CHUNK_LENGTH,
} from '../../config/agents';

/** Up to a line end where there is one. It never splits a surrogate pair. */
const PLAIN_CHUNK = new RegExp(
  `[^]{1,${MAX_CHUNK_LENGTH}}(?:\\n|$)|[^]{1,${MAX_CHUNK_LENGTH}}[\\udc00-\\udfff]?`,
  'g'
);
const LINE_GROUP = new RegExp(
  `(?:[^\\n]*\\n){${MAX_CHUNK_LINE_COUNT}}|[^]+`,
  'g'
);
const FENCE_OPENING = /^ {0,8}(`{3,20}(?=[^`]*$)|~{3,20})/;

export function splitPlainText(text: string): string[] {
  return (text.match(PLAIN_CHUNK) ?? [''])
    .flatMap(chunk => chunk.match(LINE_GROUP) ?? [''])
    .map(chunk => chunk.replace(/\n$/, ''));
}

/** Returns the opening marker of the code fence that is open after `line`. */
function getOpenFence(fence: string | null, line: string): string | null {
  const marker = FENCE_OPENING.exec(line)?.[0] ?? null;
  if (fence === null) return marker;
  const isClosing =
    marker === line.trimEnd() && marker.trim().startsWith(fence.trim());
  return isClosing ? null : fence;
}

/** Splits between top-level blocks, and inside one only if it is too long. */
export function splitMarkdown(text: string): string[] {
  const chunks: string[] = [];
  let chunk = '';
  let lineCount = 0;
  let fence: string | null = null;
  let isAfterBlankLine = false;
  for (const line of text.split(/\r?\n/).flatMap(splitPlainText)) {
    const isBlockStart = isAfterBlankLine && fence === null && /^\S/.test(line);
    const limit = isBlockStart ? TARGET_CHUNK_LENGTH : MAX_CHUNK_LENGTH;
    const isFull =
      chunk.length + line.length > limit || lineCount >= MAX_CHUNK_LINE_COUNT;
    if (chunk !== '' && isFull) {
      chunks.push(chunk);
      lineCount = 0;
      chunk = fence === null ? '' : `${fence}\n`;
    }
    chunk += `${line}\n`;
    lineCount += 1;
    fence = getOpenFence(fence, line);
    isAfterBlankLine = line.trim() === '';
  }
  return [...chunks, chunk];
}
