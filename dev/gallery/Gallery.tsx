// Every expression and clip on all buddies, with a time scrubber and the voices.

import './gallery.css';

import { BUDDIES, DEFAULT_BUDDY_ID } from '@nodkin/mobile/src/buddies';
import { getClipDurationMs } from '@nodkin/mobile/src/buddies/compileClip';
import type { AudioOutput } from '@nodkin/mobile/src/device/audio';
import { useEffect, useMemo, useState } from 'react';

import {
  GROUP_NAMES,
  listEntries,
  listSideBySide,
  type GroupName,
} from './catalog';
import { PosedBuddy } from './PosedBuddy';
import { VoiceButtons } from './VoiceButtons';

interface Props {
  audio: AudioOutput;
}

const BUDDY_SIZE = 250;
/** Time after the clip, in which the buddy returns to rest. */
const SETTLE_MS = 450;

export function Gallery({ audio }: Props) {
  const [selection, setSelection] = useState<{
    group: GroupName;
    index: number;
  }>({ group: 'reactions', index: 0 });
  const [timeMs, setTimeMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);
  const { group, index } = selection;
  const columns = useMemo(() => listSideBySide(group, index), [group, index]);
  const durationMs =
    SETTLE_MS +
    Math.max(
      ...columns.map(({ entry }) => getClipDurationMs(entry.clip, 'whole'))
    );

  useEffect(() => {
    if (!isPlaying) return undefined;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function handleFrame() {
      setTimeMs((performance.now() - startMs) % durationMs);
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, durationMs, selection]);

  function scrubTo(nextTimeMs: number) {
    setIsPlaying(false);
    setTimeMs(nextTimeMs);
  }

  return (
    <main className="gallery">
      <h1>Buddy gallery</h1>
      <nav aria-label="Groups">
        {GROUP_NAMES.map(name => (
          <button
            key={name}
            aria-pressed={name === group}
            onClick={() => setSelection({ group: name, index: 0 })}
          >
            {name}
          </button>
        ))}
      </nav>
      <nav aria-label="Clips" className="gallery-clips">
        {listEntries(BUDDIES[DEFAULT_BUDDY_ID], group).map(
          ({ name }, entryIndex) => (
            <button
              key={name}
              aria-pressed={entryIndex === index}
              onClick={() => setSelection({ group, index: entryIndex })}
            >
              {name}
            </button>
          )
        )}
      </nav>
      <div className="gallery-columns" data-testid="gallery-stages">
        {columns.map(({ buddy, entry }) => (
          <PosedBuddy
            key={buddy.name}
            buddy={buddy}
            entry={entry}
            timeMs={timeMs}
            size={BUDDY_SIZE}
          />
        ))}
      </div>
      <div className="gallery-transport">
        <button onClick={() => setIsPlaying(!isPlaying)}>
          {isPlaying ? 'Pause' : 'Play'}
        </button>
        <input
          type="range"
          aria-label="Time"
          max={durationMs}
          value={Math.round(timeMs)}
          onChange={event => scrubTo(event.target.valueAsNumber)}
        />
        <span>{(timeMs / 1000).toFixed(2)} s</span>
      </div>
      <div className="gallery-columns">
        {columns.map(({ buddy, entry }) => (
          <section key={buddy.name} style={{ width: BUDDY_SIZE }}>
            <h2 style={{ color: buddy.accent }}>{buddy.name}</h2>
            <p>{entry.name}</p>
            <VoiceButtons buddy={buddy} audio={audio} />
          </section>
        ))}
      </div>
    </main>
  );
}
