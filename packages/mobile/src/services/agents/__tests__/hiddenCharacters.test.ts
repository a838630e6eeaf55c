import { revealHiddenCharacters } from '../hiddenCharacters';

describe('revealHiddenCharacters', () => {
  it('leaves ordinary text in any script unchanged', () => {
    const command = 'git commit -m "café 日本語 🙂"\n\n    npm test';
    expect(revealHiddenCharacters(command)).toBe(command);
  });

  it.each([
    ['a direction override', 'ls \u202Efr- mr', 'ls ‹U+202E›fr- mr'],
    ['a carriage return', 'rm x\rls', 'rm x‹U+000D›ls'],
    ['a terminal escape', '\u001B[2K', '‹U+001B›[2K'],
    ['a zero-width space', 'r\u200Bm', 'r‹U+200B›m'],
    ['a space that a shell does not split on', 'a\u00A0b', 'a‹U+00A0›b'],
    ['a tag character', '\u{E0041}', '‹U+E0041›'],
    ['a blank letter', '\u3164', '‹U+3164›'],
    ['a tab', 'a\tb', 'a⇥b'],
    ['padding with spaces', `ls${' '.repeat(500)}; rm`, 'ls‹500 spaces›; rm'],
    [
      'padding with lines',
      `ls${'\n'.repeat(51)}rm`,
      'ls\n‹50 blank lines›\nrm',
    ],
  ])('shows %s', (_name, command, expected) => {
    expect(revealHiddenCharacters(command)).toBe(expected);
  });
});
