// The pet asleep in StandBy, after the clock has skipped its idle time.

import { IDLE_DOZE_MS } from '@nodkin/mobile/src/config/pet';
import type { Root } from 'react-dom/client';

import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  const { device } = await launchApp(root, { settings: { mode: 'standby' } });
  device.clock.skipAhead(IDLE_DOZE_MS);
}
