import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import Papa from 'papaparse';
import { expect, it, onTestFinished } from 'vitest';

const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const SAMPLE_COUNT = 150;

/** An upright phone in a car that brakes hard after 2 s. */
function createMotionText() {
  const rows = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => `${index / 50},0,1,${index < 100 ? 0 : 0.5},,,`
  );
  return ['t,ax,ay,az,gx,gy,gz', ...rows].join('\n');
}

function runReplay(files) {
  const directory = mkdtempSync(join(tmpdir(), 'nodkin-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [fileName, text] of Object.entries(files)) {
    writeFileSync(join(directory, fileName), text);
  }
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', MAIN_PATH, directory],
    { encoding: 'utf8' }
  );
}

it('prints one row for each sample, with its events', () => {
  const { stdout } = runReplay({
    'motion.csv': createMotionText(),
    'location.csv': 't,speed,heading,accuracy\n0,15,0,5\n1,15,0,5\n2,15,0,5',
  });
  const { data: rows } = Papa.parse(stdout.trim(), { header: true });
  expect(stdout).toMatch(/^t,long_g,lat_g,confirmed,dozing,locked,events,/);
  expect(rows).toHaveLength(SAMPLE_COUNT);
  expect(rows.filter(row => row.events !== '')).toMatchObject([
    { events: 'brake', confirmed: '0', locked: '1' },
  ]);
});

it('names a missing file, and fails', () => {
  expect(runReplay({ 'motion.csv': createMotionText() })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('location.csv: no such file'),
  });
});
