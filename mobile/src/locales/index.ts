import { languageSchema } from '@vetpractice/contract/api';
import type { Language } from '@vetpractice/contract/api';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';
import { en } from './en';
import { spokenLanguages } from './spokenLanguages';

type Texts = typeof en;
type Merged<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;
type ErrorTexts = Merged<Extract<Texts[keyof Texts], { errors: object }>['errors']>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts & { errors: ErrorTexts } };
  }
}

/** Each feature words its own error codes; together they are `errors.<code>`. */
function withErrors(texts: Texts): Texts & { errors: ErrorTexts } {
  const each = Object.values(texts).map((feature) => ('errors' in feature ? feature.errors : {}));
  return { ...texts, errors: Object.assign({}, ...each) as ErrorTexts };
}

function deviceLanguage(): Language {
  const spoken = spokenLanguages().map((code) => languageSchema.safeParse(code).data);
  return spoken.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: withErrors(en) }, de: { translation: withErrors(de) } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself. Whoever builds HTML from a text escapes it there.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
