import { MINUTE_MS } from '../../../config/units';
import { formatStopTime, formatTimeLeft } from '../soundscapeText';

const FORECAST = {
  fade: undefined,
  nowMs: 0,
  epochMs: new Date(2027, 0, 8, 10, 0, 45).getTime(),
  isStarted: true,
  fadeWithDoze: false,
  buddyName: 'Sakura',
};
const timerFade = { kind: 'sleepTimer', startMs: 30 * MINUTE_MS };
const dozeFade = { kind: 'doze', startMs: 10 * MINUTE_MS };

it.each([
  [null, {}],
  ['30 min left', { fade: timerFade }],
  ['24 min left', { fade: timerFade, nowMs: 6.5 * MINUTE_MS }],
  ['1 min left', { fade: timerFade, nowMs: 30 * MINUTE_MS - 1000 }],
  ['fading out', { fade: timerFade, nowMs: 30 * MINUTE_MS }],
  ['until Sakura dozes', { fade: dozeFade, fadeWithDoze: true }],
])("Home's time left reads %s", (expected, changes) => {
  expect(formatTimeLeft({ ...FORECAST, ...changes })).toBe(expected);
});

// The patterns leave out the parts of a time that depend on the locale.
it.each([
  [/^Plays until you stop it/, {}],
  [/^Stops at .*10.31/, { fade: timerFade }],
  [
    /^If played now, it stops at .*10.31/,
    { fade: timerFade, isStarted: false },
  ],
  [/^Stops at about .*10.11.*, after Sakura dozes/, { fade: dozeFade }],
  [/^Stops after Sakura dozes off/, { fadeWithDoze: true }],
])("the sheet's stop time matches %s", (expected, changes) => {
  expect(formatStopTime({ ...FORECAST, ...changes })).toMatch(expected);
});
