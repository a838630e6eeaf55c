// Measures how long a condition has held without interruption.

export function createConditionTimer() {
  let startMs: number | null = null;
  return {
    update(isMet: boolean, nowMs: number): void {
      startMs = isMet ? (startMs ?? nowMs) : null;
    },
    reset(): void {
      startMs = null;
    },
    hasHeldFor(durationMs: number, nowMs: number): boolean {
      return startMs !== null && nowMs - startMs >= durationMs;
    },
  };
}
