import { formatsFor, type Formats } from '@after-sales/locales';
import { useLanguageStore } from '@/stores/language.store';
import { useAccount } from './useAccount';

export function useFormats(): Formats {
  const language = useLanguageStore((state) => state.language);
  return formatsFor(language, useAccount().organisation);
}
