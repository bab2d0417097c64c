import { translators, type Translate } from '@after-sales/locales';
import { useLanguageStore } from '@/stores/language.store';

export function useT(): Translate {
  return translators[useLanguageStore((state) => state.language)];
}
