import { getLocales } from 'expo-localization';

/** The device's language codes, the preferred one first. */
export function spokenLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
