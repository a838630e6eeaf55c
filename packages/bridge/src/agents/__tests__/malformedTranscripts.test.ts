import { bridgeEventSchema, MAX_TEXT_BYTES } from '@nodkin/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createClaudeLines,
  createCodexLines,
  formatLines,
} from '../../../testing';
import { createLineOptions, parseChunks, parseSteps } from './parseTranscript';

const FUZZ_OPTIONS = { seed: 7, numRuns: 50 };

function listFields(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap(key => [
    { parent, key },
    ...listFields(parent[key]),
  ]);
}

describe.each([
  ['Claude Code', createClaudeLines],
  ['Codex', createCodexLines],
])('a %s transcript', (_name, createLines) => {
  const clock = createLineOptions();
  const lines = createLines(clock);
  const transcript = [
    lines.buildHeader(),
    lines.buildPrompt('Gieße die Farne 🌿'),
    clock.advanceSeconds(1),
    lines.buildToolCall(
      'call-1',
      'Bash',
      { command: 'ls' },
      { outputTokens: 40 }
    ),
    lines.buildToolResult('call-1'),
    lines.buildReply('完了'),
    lines.buildTurnEnd(),
  ].flat();
  const text = formatLines(transcript);
  const expectedTexts = ['Gieße die Farne 🌿', 'ls', '完了'];

  it('gives the same items however its bytes are split', async () => {
    const bytes = Buffer.from(text);
    const expected = await parseChunks([bytes]);
    expect(expected.texts).toEqual(expectedTexts);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(bytes.length), { size: 'medium' }),
        async offsets => {
          const starts = [0, ...offsets].sort(
            (first, second) => first - second
          );
          const chunks = starts.map((start, index) =>
            bytes.subarray(start, starts[index + 1])
          );
          expect((await parseChunks(chunks)).items).toEqual(expected.items);
        }
      ),
      FUZZ_OPTIONS
    );
  });

  it('is read with a byte order mark, CRLF and no final line end', async () => {
    const savedText = `\uFEFF${text.trim().replaceAll('\n', '\r\n')}`;
    expect((await parseChunks([Buffer.from(savedText)])).texts).toEqual(
      expectedTexts
    );
  });

  it('loses nothing to bad lines between good ones', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async badLine => {
        const chunks = transcript.flatMap(line => [
          badLine,
          `\n${formatLines([line])}`,
        ]);
        const { texts } = await parseChunks(
          chunks.map(chunk => Buffer.from(chunk))
        );
        expect(texts).toEqual(expectedTexts);
      }),
      FUZZ_OPTIONS
    );
  });

  it('gives only valid events when any field has any value', async () => {
    const fieldIndexes = fc.nat(listFields(transcript).length - 1);
    const values = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(
        undefined,
        '',
        'x'.repeat(1_000),
        1e308,
        '1950-01-01',
        '{"command":[{"toString":1}]}'
      )
    );
    await fc.assert(
      fc.asyncProperty(fieldIndexes, values, async (fieldIndex, value) => {
        const mutated = structuredClone(transcript);
        const { parent, key } = listFields(mutated)[fieldIndex];
        parent[key] = value;
        const { events } = await parseSteps(mutated);
        expect(
          events.filter(event => !bridgeEventSchema.safeParse(event).success)
        ).toEqual([]);
      }),
      { ...FUZZ_OPTIONS, numRuns: 400 }
    );
  });

  it('survives a tool input nested 100,000 deep', async () => {
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    const { texts } = await parseChunks([
      Buffer.from(text.replace(/\\?"ls\\?"/, nested)),
    ]);
    expect(texts).toEqual(['Gieße die Farne 🌿', '完了']);
  });

  it.each(['x', '🌿', '\u0001'])(
    'shortens a 1 MB reply of %j, and says so',
    async character => {
      const { texts } = await parseSteps(
        lines.buildHeader(),
        lines.buildReply(character.repeat(1e6))
      );
      expect(Buffer.byteLength(JSON.stringify(texts[0]))).toBeLessThanOrEqual(
        MAX_TEXT_BYTES
      );
      expect(texts[0]).toContain(`${character}\n\n[Shortened.`);
    }
  );
});
