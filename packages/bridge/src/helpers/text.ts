// Keeps agents' text within the limits of the protocol.

import { MAX_NAME_LENGTH, MAX_TEXT_BYTES } from '@nodkin/shared';

const TRUNCATION_NOTICE = '\n\n[Shortened. The rest is on your computer.]';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function sliceText(text: string, length: number): string {
  // A plain slice would keep the whole source string in memory.
  const slice = text.slice(0, length).replace(TRAILING_HIGH_SURROGATE, '');
  return Buffer.from(slice).toString();
}

export function truncateToLength(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${sliceText(text, maxLength - 1)}…`;
}

export function truncateName(name: string): string {
  return truncateToLength(name, MAX_NAME_LENGTH);
}

export function fitsTextLimit(text: string): boolean {
  return (
    text.length <= MAX_TEXT_BYTES &&
    Buffer.byteLength(JSON.stringify(text)) <= MAX_TEXT_BYTES
  );
}

export function truncateText(text: string): string {
  let result = text;
  let length = MAX_TEXT_BYTES;
  while (!fitsTextLimit(result)) {
    length = Math.floor(length * 0.9);
    result = sliceText(text, length) + TRUNCATION_NOTICE;
  }
  return result;
}
