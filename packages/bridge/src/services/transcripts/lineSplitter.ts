// Splits a stream of bytes into lines, holding at most one bounded line.

import { MAX_LINE_MEGABYTES } from '../../config';

const NEWLINE_BYTE = 0x0a;
const MAX_LINE_BYTES = MAX_LINE_MEGABYTES * 1024 * 1024;

const decoder = new TextDecoder();

/** Returns a function that takes the next chunk and returns completed lines. */
export function createLineSplitter(onOversizedLine: () => void) {
  let parts: Uint8Array[] = [];
  let byteCount = 0;

  function appendPart(part: Uint8Array) {
    byteCount += part.length;
    if (byteCount > MAX_LINE_BYTES) parts = [];
    else if (part.length > 0) parts.push(part);
  }

  return function splitLines(chunk: Buffer): string[] {
    const lines: string[] = [];
    let startIndex = 0;
    let endIndex = chunk.indexOf(NEWLINE_BYTE);
    while (endIndex !== -1) {
      appendPart(chunk.subarray(startIndex, endIndex));
      if (byteCount > MAX_LINE_BYTES) onOversizedLine();
      else lines.push(decoder.decode(Buffer.concat(parts)));
      parts = [];
      byteCount = 0;
      startIndex = endIndex + 1;
      endIndex = chunk.indexOf(NEWLINE_BYTE, startIndex);
    }
    appendPart(chunk.subarray(startIndex));
    return lines;
  };
}
