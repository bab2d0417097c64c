import { languages, type Language } from '@after-sales/contract';
import { createInstance } from 'i18next';
import type { Catalogue } from './catalogue';
import { catalogues } from './messages';

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type MessageKey = WithoutPlural<KeysOf<(typeof catalogues)[number]>>;
export type MessageValues = Record<string, string | number>;
export type Translate = (key: MessageKey, values?: MessageValues) => string;

const entries = catalogues.flatMap((catalogue: Catalogue) => Object.entries(catalogue));

const i18n = createInstance({
  resources: Object.fromEntries(
    languages.map((language, column) => [
      language,
      { translation: Object.fromEntries(entries.map(([key, texts]) => [key, texts[column]])) },
    ])
  ),
  lng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  showSupportNotice: false,
  // Each renderer escapes for itself.
  interpolation: { escapeValue: false },
});
void i18n.init();

function translatorFor(language: Language): Translate {
  const fixed = i18n.getFixedT(language);
  // Most messages take no values, and lists ask for the same few hundreds of times.
  const plain = new Map<MessageKey, string>();
  return (key, values) => {
    if (values) return fixed(key, { replace: values, count: values.count as number | undefined });
    if (!plain.has(key)) plain.set(key, fixed(key));
    return plain.get(key) ?? key;
  };
}

export const translators: Record<Language, Translate> = {
  en: translatorFor('en'),
  zh: translatorFor('zh'),
};

export function isMessageKey(text: string): text is MessageKey {
  return i18n.exists(text);
}

/** The first supported language in an Accept-Language header, or in a device's locale. */
export function pickLanguage(preferences: string | undefined): Language {
  const asked = preferences?.toLowerCase().match(/(?:^|,)\s*(en|zh)\b/);
  return asked?.[1] === 'zh' ? 'zh' : 'en';
}
