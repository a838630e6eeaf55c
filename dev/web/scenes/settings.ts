// Settings, over Home.

import type { Root } from 'react-dom/client';

import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  await launchApp(root, {
    settings: { mode: 'auto' },
    initialNavigationState: {
      routes: [{ name: 'Home' }, { name: 'Settings' }],
    },
  });
}
