// Builds the list that the Licences screen shows, from the shipped packages and
// fonts.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { findShippedPackages, type PackageManifest } from './shippedPackages';

interface Notice {
  name: string;
  license: string;
  copyright: string;
  terms: string;
}

const APP_DIRECTORY = fileURLToPath(
  new URL('../../packages/mobile', import.meta.url)
);
export const LICENSES_PATH = join(APP_DIRECTORY, 'src/config/licenses.json');

const COPYRIGHT_LINE =
  /^[ \t]*(Copyright (\(c\)|\(C\)|©|\d|[A-Z](?!older))|©).*$/gm;

/** Separates the copyright lines, so that packages can share one copy of equal terms. */
function readLicenseFile(path: string) {
  const text = readFileSync(path, 'utf8').replaceAll('\r', '');
  const copyrightLines = text.match(COPYRIGHT_LINE) ?? [];
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .replace(/^[-=]{4,}$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
  return {
    copyright: copyrightLines.map(line => line.trim()).join('\n'),
    terms: paragraphs.join('\n\n'),
  };
}

function readFontNotices(): Notice[] {
  const families = readdirSync(join(APP_DIRECTORY, 'assets/fonts')).map(
    fileName => fileName.replace(/-.*/, '')
  );
  return [...new Set(families)].sort().map(family => ({
    name: `${family} (font)`,
    license: 'OFL-1.1',
    ...readLicenseFile(
      join(APP_DIRECTORY, `assets/licenses/${family}-OFL.txt`)
    ),
  }));
}

/** `terms` is empty for a package that publishes no licence file. */
function readPackageNotice(
  directory: string,
  manifest: PackageManifest
): Notice {
  const { name, license, author } = manifest;
  const fileName = readdirSync(directory)
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  if (fileName !== undefined) {
    return { name, license, ...readLicenseFile(join(directory, fileName)) };
  }
  const authorName = typeof author === 'object' ? author.name : author;
  return {
    name,
    license,
    copyright: authorName ? `By ${authorName}` : '',
    terms: '',
  };
}

export function collectLicenses() {
  const packageNotices = [...findShippedPackages(APP_DIRECTORY)]
    .map(([directory, manifest]) => readPackageNotice(directory, manifest))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const noticesByName = new Map(
    [...readFontNotices(), ...packageNotices].map(notice => [
      notice.name,
      notice,
    ])
  );
  const notices = [...noticesByName.values()];
  const uniqueTerms = [...new Set(notices.map(notice => notice.terms))];
  return {
    notices: notices.map(({ terms, ...notice }) => ({
      ...notice,
      termsIndex: uniqueTerms.indexOf(terms),
    })),
    terms: uniqueTerms,
  };
}
