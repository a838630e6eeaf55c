import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { checkWorklets } from '../../dev/native/worklets';

it('finds nothing in the app’s worklets and animated props that a phone rejects', () => {
  const { problems, workletCount } = checkWorklets();
  expect(problems).toEqual([]);
  expect(workletCount).toBeGreaterThan(0);
});

it('reports each kind of mistake, and no correct line', () => {
  const path = join(import.meta.dirname, 'fixtures/workletMistakes.ts');
  const lines = readFileSync(path, 'utf8').split('\n');
  const reportedLines = checkWorklets([path]).problems.map(
    problem => lines[Number(problem.split(':')[1]) - 1]
  );
  const expectedLines = lines.filter(line => line.includes('// mistake'));
  expect(reportedLines.sort()).toEqual(expectedLines.sort());
});
