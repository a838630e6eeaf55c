import fc from 'fast-check';
import { expect, it } from 'vitest';

import { classifyCommand } from '../classifyCommand';

it.each([
  'npm test',
  'npm run test:node -- --watch',
  'pnpm --filter web test',
  'cd api && CI=1 npx vitest run 2>&1 | tail -5',
  'uv run python3 -m pytest',
  './node_modules/.bin/jest',
  './gradlew :app:test',
  '# Check it\ngo vet\ngo test ./...',
])('classifies %j as testing', command => {
  expect(classifyCommand(command)).toBe('testing');
});

it.each([
  'cat jest.config.js',
  'rg "npm test; rm" src | head',
  "sed -n '1,20p' fern.ts",
  'cd api; git diff 2>/dev/null',
  'ls *.ts',
])('classifies %j as reading', command => {
  expect(classifyCommand(command)).toBe('reading');
});

it.each([
  'test ! -e fern.ts',
  'npm install jest',
  'git commit -m "npm test"',
  'cat fern.ts > rose.ts',
  "cat > run.sh <<'END'\nnpm test\nEND",
  'find . -delete',
  'sed -i s/a/b/ fern.ts',
  'echo ${',
])('classifies %j as typing', command => {
  expect(classifyCommand(command)).toBe('typing');
});

it('classifies any text without throwing', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(500), (text, repeatCount) => {
      expect(classifyCommand(text.repeat(repeatCount))).toMatch(
        /^(typing|reading|testing)$/
      );
    }),
    { seed: 7, numRuns: 300 }
  );
});
