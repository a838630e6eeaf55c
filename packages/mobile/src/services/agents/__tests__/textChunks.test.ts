import fc from 'fast-check';

import { MAX_CHUNK_LENGTH } from '../../../config/agents';
import { splitMarkdown, splitPlainText } from '../textChunks';

/** A reopened code fence and a line end. */
const MAX_OVERHEAD_LENGTH = 32;

describe('splitPlainText', () => {
  it('keeps a short text whole', () => {
    expect(splitPlainText('one\ntwo')).toEqual(['one\ntwo']);
  });

  it('limits the number of lines in a chunk', () => {
    const chunks = splitPlainText('a\n'.repeat(250));
    expect(chunks.map(chunk => chunk.split('\n').length)).toEqual([
      100, 100, 50,
    ]);
  });

  it('never splits a surrogate pair', () => {
    const text = `a${'🙂'.repeat(MAX_CHUNK_LENGTH)}`;
    const chunks = splitPlainText(text);
    expect(chunks.join('')).toBe(text);
    expect(chunks.map(chunk => chunk.isWellFormed())).not.toContain(false);
  });
});

describe('splitMarkdown', () => {
  it('keeps a code block with blank lines in one chunk', () => {
    const codeBlock = `\`\`\`js\n${`${'a'.repeat(60)}\n\n`.repeat(40)}\`\`\``;
    const chunks = splitMarkdown(`${codeBlock}\n\nAfter.`);
    expect(chunks).toEqual([`${codeBlock}\n\n`, 'After.\n']);
  });

  it('reopens a code block that is too long for one chunk', () => {
    const chunks = splitMarkdown(`~~~\n${'# comment\n'.repeat(150)}~~~`);
    expect(chunks.map(chunk => chunk.slice(0, 4))).toEqual(['~~~\n', '~~~\n']);
  });

  it('bounds each chunk and loses no word', () => {
    const block = fc
      .tuple(
        fc.constantFrom('word ', 'x', '\n', '\r\n', '- item\n', '```\n', '> '),
        fc.oneof(fc.nat(3), fc.nat(4000))
      )
      .map(([text, count]) => text.repeat(count));
    const getWords = text => text.replace(/[\s`]/g, '');
    const property = fc.property(fc.array(block), blocks => {
      const chunks = splitMarkdown(blocks.join(''));
      expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(
        MAX_CHUNK_LENGTH + MAX_OVERHEAD_LENGTH
      );
      expect(getWords(chunks.join(''))).toBe(getWords(blocks.join('')));
    });
    fc.assert(property, { seed: 1 });
  });
});
