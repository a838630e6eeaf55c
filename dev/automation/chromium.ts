// Starts the installed Chromium, for tests, pictures and benchmarks.

import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
    ],
  });
}
