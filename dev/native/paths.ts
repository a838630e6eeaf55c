// Locations of the phone app and its native projects.

import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'packages/mobile');
export const ASSETS_DIRECTORY = join(MOBILE_DIRECTORY, 'assets');
export const IOS_DIRECTORY = join(MOBILE_DIRECTORY, 'ios');
export const ANDROID_DIRECTORY = join(MOBILE_DIRECTORY, 'android');
export const ANDROID_MAIN_DIRECTORY = join(ANDROID_DIRECTORY, 'app/src/main');
