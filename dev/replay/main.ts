// `npm run -s replay -- DIRECTORY`: prints what the app would show, as CSV.

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { program } from 'commander';

import {
  LOCATION_FILE_NAME,
  MOTION_FILE_NAME,
  parseRecording,
  RecordingError,
} from './parseRecording';
import { replayRecording } from './replayRecording';

function readText(directory: string, fileName: string): string {
  // npm runs scripts in the project's root, and keeps the caller's in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', directory, fileName);
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason =
      code === 'ENOENT' ? 'no such file' : `cannot be read (${code})`;
    throw new RecordingError(path, null, reason);
  }
}

function printReplay(directory: string): void {
  try {
    const recording = parseRecording(
      readText(directory, MOTION_FILE_NAME),
      readText(directory, LOCATION_FILE_NAME)
    );
    console.log(replayRecording(recording));
  } catch (error) {
    if (!(error instanceof RecordingError)) throw error;
    program.error(`error: ${error.message}`);
  }
}

program
  .name('npm run -s replay --')
  .description('Runs the drive engine over a recording, and prints CSV.')
  .argument(
    '<directory>',
    `holds ${MOTION_FILE_NAME} and ${LOCATION_FILE_NAME}`
  )
  .action(printReplay)
  .parse();
