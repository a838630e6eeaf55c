// Contact sheets and frame strips of one catalog group.

import './gallery.css';

import { BUDDIES, DEFAULT_BUDDY_ID } from '@nodkin/mobile/src/buddies';

import {
  getClipDurationMs,
  sumDurationsMs,
} from '@nodkin/mobile/src/buddies/compileClip';
import type { Buddy } from '@nodkin/mobile/src/buddies/types';

import {
  listEntries,
  listSideBySide,
  type CatalogEntry,
  type GroupName,
} from './catalog';
import { getFrameAt, recordFrames } from './recordFrames';
import { StillBuddy } from './StillBuddy';

interface FramesProps {
  buddy: Buddy;
  entry: CatalogEntry;
  timesMs: number[];
}

const CELL_SIZE = 200;
const BUMP_PEAK_MS = 240;
/** Denser at the start, where a reaction's hit is. */
const STRIP_FRACTIONS = [0.06, 0.15, 0.26, 0.39, 0.53, 0.68, 0.84, 1];

function getTypicalTimeMs({ clip, forces }: CatalogEntry): number {
  const { start, loop, end } = clip;
  const startMs = sumDurationsMs(start);
  // A reaction's variants differ in their hit, and a bump has no hold.
  if (forces) return end ? startMs : BUMP_PEAK_MS;
  return loop ? startMs + 0.3 * sumDurationsMs(loop) : 0.7 * startMs;
}

function Frames({ buddy, entry, timesMs }: FramesProps) {
  const frames = recordFrames(buddy, entry);
  return timesMs.map(timeMs => (
    <StillBuddy
      key={timeMs}
      buddy={buddy}
      props={entry.clip.props}
      signals={getFrameAt(frames, timeMs)}
      size={CELL_SIZE}
    />
  ));
}

/** One moment of every entry, on all buddies. */
export function ContactSheet({ group }: { group: GroupName }) {
  return (
    <main className="sheet sheet-contact">
      {listEntries(BUDDIES[DEFAULT_BUDDY_ID], group).map(({ name }, index) => (
        <figure key={name}>
          {listSideBySide(group, index).map(column => (
            <Frames
              key={column.buddy.name}
              {...column}
              timesMs={[getTypicalTimeMs(column.entry)]}
            />
          ))}
          <figcaption>{name}</figcaption>
        </figure>
      ))}
    </main>
  );
}

/** A row of frames for every entry, on one buddy. */
export function FrameStrips({
  group,
  buddy,
}: {
  group: GroupName;
  buddy: Buddy;
}) {
  return (
    <main className="sheet">
      {listEntries(buddy, group).map(entry => (
        <figure key={entry.name}>
          <Frames
            buddy={buddy}
            entry={entry}
            timesMs={STRIP_FRACTIONS.map(
              fraction => fraction * getClipDurationMs(entry.clip, 'whole')
            )}
          />
          <figcaption>{entry.name}</figcaption>
        </figure>
      ))}
    </main>
  );
}
