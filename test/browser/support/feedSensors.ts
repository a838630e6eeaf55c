// Sets what the page's sensor stand-ins report: 50 Hz samples and 1 Hz fixes.

/** `input` is a partial SensorInput of dev/simulator/sensorFeed.ts. */
export function feedSensors(page, input) {
  return page.evaluate(changes => window.nodkin.feedSensors(changes), input);
}
