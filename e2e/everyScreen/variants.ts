import { createInstance } from 'i18next';
import { require } from 'tsx/cjs/api';

// Playwright would load the app's files as CommonJS, from which it can't reach the contract.
const textsIn = (language: string) =>
  require(`../../mobile/src/locales/${language}`, import.meta.url)[language];

const WINDOWS = {
  320: { width: 320, height: 568 },
  402: { width: 402, height: 874 },
  pc: { width: 1280, height: 800 },
};
const LOCALES = { en: 'en-GB', de: 'de-DE' };

/** From a name such as `pc-en` or `320-de-200`: the window, the language and the text size in percent. */
export function variantOf(name: string) {
  const [, window, language, percent = '100'] =
    /^(320|402|pc)-(en|de)(?:-(\d+))?$/.exec(name) ?? [];
  if (!window) throw new Error(`"${name}" is not a variant such as 402-en or 320-de-200`);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    name,
    language: language as keyof typeof LOCALES,
    context: { viewport: WINDOWS[window], locale: LOCALES[language] },
    /** The browser's font size, which the web app follows as the phone app follows the system's. */
    fontSize: (16 * Number(percent)) / 100,
    t: (key: string, values = {}): string => i18n.t(key, values),
  };
}

export type Variant = ReturnType<typeof variantOf>;
