/** `getLocales` would also work out each one's number format, which holds up the start. */
export function spokenLanguages(): string[] {
  return navigator.languages.map((tag) => tag.toLowerCase().replace(/-.*/, ''));
}
