// Splits long text into chunks that are cheap to parse and to lay out.

import { MAX_CHUNK_LENGTH, TARGET_CHUNK_LENGTH } from '../../config/agents';

/** Up to a line end where there is one. It never splits a surrogate pair. */
const PLAIN_CHUNK = new RegExp(
  `[^]{1,${MAX_CHUNK_LENGTH}}(?:\\n|$)|[^]{1,${MAX_CHUNK_LENGTH}}[\\udc00-\\udfff]?`,
  'g'
);
const FENCE_OPENING = /^ {0,8}(`{3,20}(?=[^`]*$)|~{3,20})/;

export function splitPlainText(text: string): string[] {
  return (text.match(PLAIN_CHUNK) ?? ['']).map(chunk =>
    chunk.replace(/\n$/, '')
  );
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
  let fence: string | null = null;
  let isAfterBlankLine = false;
  for (const line of text.split(/\r?\n/).flatMap(splitPlainText)) {
    const isBlockStart = isAfterBlankLine && fence === null && /^\S/.test(line);
    const limit = isBlockStart ? TARGET_CHUNK_LENGTH : MAX_CHUNK_LENGTH;
    if (chunk !== '' && chunk.length + line.length > limit) {
      chunks.push(chunk);
      chunk = fence === null ? '' : `${fence}\n`;
    }
    chunk += `${line}\n`;
    fence = getOpenFence(fence, line);
    isAfterBlankLine = line.trim() === '';
  }
  return [...chunks, chunk];
}
