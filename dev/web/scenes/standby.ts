// The idle pet.

import type { Root } from 'react-dom/client';

import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  await launchApp(root, { settings: { mode: 'standby' } });
}
