import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect, it } from 'vitest';

import {
  ANDROID_DIRECTORY,
  ANDROID_MAIN_DIRECTORY,
  ASSETS_DIRECTORY,
} from '../../dev/native/paths';
import {
  APP_ID,
  appManifest,
  findMatches,
  listFiles,
  packageManifest,
  parseXml,
  readAppSource,
  readText,
} from './support';

const xmlPaths = listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/);
const manifest = parseXml(join(ANDROID_MAIN_DIRECTORY, 'AndroidManifest.xml'));
const buildScript = readText(ANDROID_DIRECTORY, 'app/build.gradle');
const activitySource = readText(
  ANDROID_MAIN_DIRECTORY,
  'java/app/nodkin/MainActivity.kt'
);

const findElements = tagName => [...manifest.getElementsByTagName(tagName)];

it('has only well-formed XML files', () => {
  expect(xmlPaths.map(parseXml)).not.toHaveLength(0);
});

it('starts the module that the entry registers', () => {
  expect(activitySource).toContain(
    `getMainComponentName(): String = "${appManifest.name}"`
  );
});

it('has the app’s id and version', () => {
  expect(buildScript).toContain(`namespace "${APP_ID}"`);
  expect(buildScript).toContain(`applicationId "${APP_ID}"`);
  expect(buildScript).toContain(`versionName "${packageManifest.version}"`);
});

it.each(['settings.gradle', 'app/build.gradle'])(
  'refers to no missing path in %s',
  name => {
    const scriptPath = join(ANDROID_DIRECTORY, name);
    const missingPaths = findMatches(
      readText(scriptPath),
      /"(\.\.\/[^"]+)"/g
    ).filter(path => !existsSync(join(dirname(scriptPath), path)));
    expect(missingPaths).toEqual([]);
  }
);

it('bundles the directory of fonts and sounds', () => {
  const [path] = findMatches(buildScript, /assets\.srcDir file\("(.+)"\)/g);
  expect(join(ANDROID_DIRECTORY, 'app', path)).toBe(ASSETS_DIRECTORY);
});

it('never signs a release with the debug key', () => {
  expect(findMatches(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
    'release',
  ]);
});

it('asks for no permission that the app does not use', () => {
  const names = findElements('uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element =>
      element.getAttribute('android:name').replace('android.permission.', '')
    );
  expect(names).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

it('targets an API level that needs no local network permission', () => {
  const [level] = findMatches(
    readText(ANDROID_DIRECTORY, 'build.gradle'),
    /targetSdkVersion = (\d+)/g
  );
  expect(Number(level)).toBeLessThan(37);
});

it('allows ws:// in release builds too', () => {
  const [application] = findElements('application');
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('true');
});

it('declares the soundscape’s service as media playback', () => {
  const [service] = findElements('service');
  expect(service.getAttribute('android:foregroundServiceType')).toBe(
    'mediaPlayback'
  );
});

it('emits the visibility event that the lifecycle adapter listens for', () => {
  const [eventName] = findMatches(activitySource, /emitDeviceEvent\("(\w+)"/g);
  expect(readAppSource('device/native/lifecycle.ts')).toContain(
    `'${eventName}'`
  );
});

it.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'has each icon at %s',
  density => {
    const launcherIcons = findMatches(
      xmlPaths.map(path => readText(path)).join(),
      /@mipmap\/(\w+)/g
    );
    const [smallIcon] = findMatches(
      readAppSource('device/native/androidNotification.ts'),
      /smallIcon: '(\w+)'/g
    );
    const missingPaths = [
      ...launcherIcons.map(name => `mipmap-${density}/${name}.png`),
      `drawable-${density}/${smallIcon}.png`,
    ].filter(path => !existsSync(join(ANDROID_MAIN_DIRECTORY, 'res', path)));
    expect(missingPaths).toEqual([]);
  }
);
