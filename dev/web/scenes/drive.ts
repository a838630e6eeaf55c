// Home with a looping route under way: the town drive, or `&route=`, starting
// `&start=` seconds into it.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { Root } from 'react-dom/client';
import { z } from 'zod';

import { ROUTES, type RouteId } from '../../simulator/routes';
import { startSensorPlayback } from '../device/sensorPlayback';
import { launchApp } from '../launchApp';
import { parseQuery } from '../parseQuery';

/** By this time, every route has confirmed its drive. */
const DEFAULT_START_SEC = 16;
const MAX_START_SEC = 600;

const querySchema = z.object({
  route: z.enum(Object.keys(ROUTES) as RouteId[]).default('town'),
  start: z.coerce.number().min(0).max(MAX_START_SEC).default(DEFAULT_START_SEC),
});

export async function mountScene(root: Root): Promise<void> {
  const { route, start } = parseQuery(querySchema);
  const { device } = await launchApp(root, { settings: { mode: 'auto' } });
  const { car } = startSensorPlayback(device);
  car.followRoute(ROUTES[route], { repeat: true });
  device.clock.skipAhead(start * SECOND_MS);
}
