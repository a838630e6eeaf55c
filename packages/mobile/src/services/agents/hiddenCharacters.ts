// Makes every character of a command visible, so that what the user reads is
// what the agent will run.

/**
 * Controls, format and direction characters, lone surrogates, separators,
 * and the letters and marks that draw nothing. A space and a line feed stay.
 */
const HIDDEN_CHARACTER =
  /(?![ \n])[\p{Cc}\p{Cf}\p{Cs}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Enough blank lines could push the rest of a command out of view. */
const BLANK_LINE_RUN = /\n(?: *\n){2,}/g;
const SPACE_RUN = / {40,}/g;

function formatCodePoint(character: string): string {
  if (character === '\t') return '⇥';
  const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `‹U+${hex.padStart(4, '0')}›`;
}

export function revealHiddenCharacters(text: string): string {
  return text
    .replace(HIDDEN_CHARACTER, formatCodePoint)
    .replace(SPACE_RUN, run => `‹${run.length} spaces›`)
    .replace(
      BLANK_LINE_RUN,
      run => `\n‹${run.split('\n').length - 2} blank lines›\n`
    );
}
