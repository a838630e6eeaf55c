// How bright Home's stage is.

import {
  DOZE_BRIGHTNESS,
  NIGHT_BRIGHTNESS,
  NIGHT_END_HOUR,
  NIGHT_START_HOUR,
} from '../../config/display';

export function isNightTime(epochMs: number): boolean {
  const localHour = new Date(epochMs).getHours();
  return localHour >= NIGHT_START_HOUR || localHour < NIGHT_END_HOUR;
}

/** Returns a fraction of full brightness. */
export function getStageBrightness(
  isDozing: boolean,
  isNight: boolean
): number {
  return (isDozing ? DOZE_BRIGHTNESS : 1) * (isNight ? NIGHT_BRIGHTNESS : 1);
}
