import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { BRIDGE_SERVICE_TYPE } from '@nodkin/shared';
import plist from 'plist';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import xcode from 'xcode';

import { ASSETS_DIRECTORY, IOS_DIRECTORY } from '../../dev/native/paths';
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

const APP_DIRECTORY = join(IOS_DIRECTORY, 'Nodkin');

const info = plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
const project = xcode
  .project(join(IOS_DIRECTORY, 'Nodkin.xcodeproj/project.pbxproj'))
  .parseSync();

function getBuildSettings(configurationName) {
  return Object.values(project.pbxXCBuildConfigurationSection()).find(
    ({ name, buildSettings }) =>
      name === configurationName && buildSettings.PRODUCT_NAME
  ).buildSettings;
}

function listBuildPaths(buildPhase) {
  return buildPhase.files.map(({ value }) => {
    const { fileRef } = project.pbxBuildFileSection()[value];
    return join(IOS_DIRECTORY, project.pbxFileReferenceSection()[fileRef].path);
  });
}

it('has only well-formed XML files', () => {
  const pattern = /\.(plist|entitlements|storyboard|xcprivacy|xcscheme)$/;
  const paths = [APP_DIRECTORY, `${APP_DIRECTORY}.xcodeproj`].flatMap(
    directory => listFiles(directory, pattern)
  );
  expect(paths.map(parseXml)).not.toHaveLength(0);
});

it('compiles exactly the Swift files on disk', () => {
  expect(listBuildPaths(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
    listFiles(APP_DIRECTORY, /\.swift$/).sort()
  );
});

it('bundles every asset directory, and no resource that is missing', () => {
  const resourcePaths = listBuildPaths(project.pbxResourcesBuildPhaseObj());
  for (const name of ['fonts', 'licenses', 'sounds']) {
    expect(resourcePaths).toContain(join(ASSETS_DIRECTORY, name));
  }
  expect(resourcePaths.filter(path => !existsSync(path))).toEqual([]);
});

it('registers each font', () => {
  const fileNames = readdirSync(join(ASSETS_DIRECTORY, 'fonts'));
  expect(info.UIAppFonts).toEqual(fileNames.map(name => `fonts/${name}`));
});

it('starts the module that the entry registers', () => {
  expect(readText(APP_DIRECTORY, 'SceneDelegate.swift')).toContain(
    `withModuleName: "${appManifest.name}"`
  );
  expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain(
    '.SceneDelegate'
  );
});

it.each(['Debug', 'Release'])('has the app’s id and version in %s', name => {
  expect(getBuildSettings(name)).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
    MARKETING_VERSION: packageManifest.version,
  });
});

it('declares the Bonjour type that the bridge announces', () => {
  expect(info.NSBonjourServices).toEqual([`_${BRIDGE_SERVICE_TYPE}._tcp`]);
});

it('runs in the background for audio only', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

it('supports portrait and both landscapes', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

it('explains each permission that it asks for', () => {
  const [purposeKey] = findMatches(
    readAppSource('device/native/permissions/iosHandlers.ts'),
    /PURPOSE_KEY = '(\w+)'/g
  );
  expect([
    info.NSLocationWhenInUseUsageDescription,
    info.NSLocationTemporaryUsageDescriptionDictionary[purposeKey],
    info.NSLocalNetworkUsageDescription,
  ]).toEqual(Array(3).fill(expect.stringMatching(/\w\.$/)));
});

it('has the iCloud entitlement in release builds only', () => {
  expect(getBuildSettings('Debug').CODE_SIGN_ENTITLEMENTS).toBeUndefined();
  const path = getBuildSettings('Release').CODE_SIGN_ENTITLEMENTS;
  expect(plist.parse(readText(IOS_DIRECTORY, path))).toEqual({
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${APP_ID}`],
  });
});

it('has an opaque icon of the right size in each slot', async () => {
  const directory = join(APP_DIRECTORY, 'Images.xcassets/AppIcon.appiconset');
  const { images } = JSON.parse(readText(directory, 'Contents.json'));
  for (const { filename, size, scale } of images) {
    expect(await sharp(join(directory, filename)).metadata()).toMatchObject({
      width: parseFloat(size) * parseFloat(scale),
      hasAlpha: false,
    });
  }
});
