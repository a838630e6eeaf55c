import { describe, expect, it } from 'vitest';

import appManifest from '../../../packages/mobile/package.json';
import shippedLicenses from '../../../packages/mobile/src/config/licenses.json';
import { collectLicenses } from '../collectLicenses';

const listedNames = shippedLicenses.notices.map(notice => notice.name);

describe('the shipped licence list', () => {
  it('is current (`npm run licenses` updates it)', () => {
    expect(shippedLicenses).toEqual(collectLicenses());
  });

  it('has every third-party dependency of the app', () => {
    const dependencyNames = Object.keys(appManifest.dependencies).filter(
      name => !name.startsWith('@nodkin/')
    );
    expect(listedNames).toEqual(expect.arrayContaining(dependencyNames));
  });

  it('has transitive dependencies, including those of the shared package', () => {
    expect(listedNames).toEqual(
      expect.arrayContaining(['immer', '@noble/curves'])
    );
  });

  it('has both fonts', () => {
    expect(listedNames).toEqual(
      expect.arrayContaining(['Inter (font)', 'Nunito (font)'])
    );
  });

  it.each(['metro', '@babel/core', 'jest'])('omits the build tool %s', name => {
    expect(listedNames).not.toContain(name);
  });

  it('keeps the copyright holder and the terms of a notice', () => {
    const notice = shippedLicenses.notices.find(({ name }) => name === 'react');
    expect(notice.copyright).toContain('Meta Platforms');
    expect(shippedLicenses.terms[notice.termsIndex]).toContain(
      'Permission is hereby granted'
    );
  });
});
