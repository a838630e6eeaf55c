// The region that the phone is set to.

import { I18nManager, Platform, Settings } from 'react-native';

/** iOS writes "en_US@rg=dezzzz" when the region differs from the language's. */
const REGION_OVERRIDE_PATTERN = /[@;]rg=([a-z]{2})/;
const REGION_SUBTAG_PATTERN = /[_-]([A-Z]{2})(?![A-Za-z])/;

export function getRegionCode(): string | null {
  const locale: unknown =
    Platform.OS === 'ios'
      ? Settings.get('AppleLocale')
      : I18nManager.getConstants().localeIdentifier;
  if (typeof locale !== 'string') return null;
  const match =
    REGION_OVERRIDE_PATTERN.exec(locale) ?? REGION_SUBTAG_PATTERN.exec(locale);
  return match?.[1]?.toUpperCase() ?? null;
}
