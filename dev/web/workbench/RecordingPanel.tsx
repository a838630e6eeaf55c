// Plays a recording from disk in place of the simulated car.

import { updateSettings } from '@nodkin/mobile/src/store/settings/settingsSlice';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import {
  LOCATION_FILE_NAME,
  MOTION_FILE_NAME,
  parseRecording,
  RecordingError,
  type Recording,
} from '../../replay/parseRecording';
import { Panel } from './controls';
import { enterMode } from './enterMode';
import { formatDuration } from './formatDuration';
import { useSession } from './session';
import { usePolledValue } from './usePolledValue';

function readFileText(files: File[], fileName: string): Promise<string> {
  const file = files.find(({ name }) => name.toLowerCase() === fileName);
  if (file === undefined) {
    throw new RecordingError(fileName, null, 'is not among the chosen files');
  }
  return file.text();
}

export function RecordingPanel() {
  const session = useSession();
  const { playRecording, stopRecording, getRecordingProgress } =
    session.playback;
  const [recording, setRecording] = useState<Recording | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const progressText = usePolledValue(() => {
    const progress = getRecordingProgress();
    return progress === null
      ? null
      : `${formatDuration(progress.elapsedMs)} of ${formatDuration(progress.durationMs)}`;
  });

  function startRecording(selectedRecording: Recording) {
    // StandBy ends the drive, so the engine forgets the previous mount.
    session.runtime.store.dispatch(updateSettings({ mode: 'standby' }));
    enterMode(session, 'drive');
    playRecording(selectedRecording);
  }

  async function loadRecording(files: File[]) {
    try {
      const loadedRecording = parseRecording(
        await readFileText(files, MOTION_FILE_NAME),
        await readFileText(files, LOCATION_FILE_NAME)
      );
      setRecording(loadedRecording);
      setErrorMessage(null);
      startRecording(loadedRecording);
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
  }

  return (
    <Panel title="Recording">
      <div className="button-row">
        <label className="button">
          <FolderOpen size={15} /> Choose files
          <input
            type="file"
            accept=".csv"
            multiple
            onChange={({ target }) => {
              void loadRecording([...(target.files ?? [])]);
              // Lets the same files be chosen again after an edit.
              target.value = '';
            }}
          />
        </label>
        {recording && (
          <button onClick={() => startRecording(recording)}>Replay</button>
        )}
        {progressText && <button onClick={stopRecording}>Stop</button>}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {progressText ? (
        <p className="hint">
          Playing <b>{progressText}</b>. Skip the clock to seek.
        </p>
      ) : (
        <p className="hint">
          Plays a real drive. Choose its <code>{MOTION_FILE_NAME}</code> and{' '}
          <code>{LOCATION_FILE_NAME}</code> together.
        </p>
      )}
    </Panel>
  );
}
