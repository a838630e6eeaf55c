// The pet in StandBy, with the clock skipped to a minute after it dozed off.

import { IDLE_DOZE_MS } from '@nodkin/mobile/src/config/pet';
import { MINUTE_MS } from '@nodkin/mobile/src/config/units';
import type { Root } from 'react-dom/client';

import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  const { device } = await launchApp(root, { settings: { mode: 'standby' } });
  device.clock.skipAhead(IDLE_DOZE_MS + MINUTE_MS);
}
