// The app as installed: it starts at onboarding and keeps what it stores.

import type { Root } from 'react-dom/client';

import { APP_STORAGE_NAME } from '../device/browserStorage';
import { launchApp } from '../launchApp';

export async function mountScene(root: Root): Promise<void> {
  await launchApp(root, { storageName: APP_STORAGE_NAME });
}
