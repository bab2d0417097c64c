import type { Snapshot } from '@after-sales/contract';
import { wordingFor, type Wording } from '@after-sales/locales';
import { useLanguageStore } from '@/stores/language.store';

/** A record reads in the time zone and currency that it was frozen with. */
export function useWording({ organisation }: Snapshot): Wording {
  return wordingFor(
    useLanguageStore((state) => state.language),
    organisation
  );
}
