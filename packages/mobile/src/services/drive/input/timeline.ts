// Maps the timestamps of samples, fixes and ticks to one continuous time scale.

/** Streams are delivered separately, so one may trail another by this much. */
const MAX_LATENESS_MS = 2000;
/** Later inputs than that are dropped, until they have gone on for this long. */
const REBASE_AFTER_MS = 500;

export function createTimeline(startMs: number) {
  let offsetMs = 0;
  let latestMs = startMs;
  let firstLateMs: number | null = null;

  /** Returns null for an input that must be dropped. */
  function convertTime(sourceMs: number): number | null {
    if (!Number.isFinite(sourceMs)) return null;
    if (sourceMs + offsetMs < latestMs - MAX_LATENESS_MS) {
      firstLateMs = Math.min(firstLateMs ?? sourceMs, sourceMs);
      if (sourceMs - firstLateMs < REBASE_AFTER_MS) return null;
      // The source's clock was set back, so continue from the present.
      offsetMs = latestMs - sourceMs;
    }
    firstLateMs = null;
    latestMs = Math.max(latestMs, sourceMs + offsetMs);
    return sourceMs + offsetMs;
  }

  return { convertTime, getLatestMs: () => latestMs };
}
