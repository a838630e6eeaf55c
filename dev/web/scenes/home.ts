// Home in Auto, or in `&mode=`, with sensors that emit nothing until told to.

import type { Root } from 'react-dom/client';

import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  await launchApp(root, { settings: { mode: 'auto' } });
}
