// Skips the app's clock: timers fire and sensors feed, but no frame is drawn.

export function skipAhead(page, durationMs) {
  return page.evaluate(
    skipMs => window.nodkin.device.clock.skipAhead(skipMs),
    durationMs
  );
}
