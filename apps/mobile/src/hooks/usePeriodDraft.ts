import { periodQuery, type Period } from '@after-sales/contract';
import { describeIssues } from '@after-sales/locales';
import { useState } from 'react';
import { useT } from './useT';

/** While a date is being typed, the two may not make a period yet. Only a real one is passed on. */
export function usePeriodDraft(value: Period, onChange: (period: Period) => void) {
  const t = useT();
  const [draft, setDraft] = useState<Period>();
  const shown = draft ?? value;
  const { error } = periodQuery.safeParse(shown, { reportInput: true });
  const errors = describeIssues(error?.issues ?? [], t);

  function choose(period: Period): void {
    const valid = periodQuery.safeParse(period).success;
    setDraft(valid ? undefined : period);
    if (valid) onChange(period);
  }
  const inputFor = (end: keyof Period) => ({
    value: shown[end],
    error: errors[end],
    onChange: (date: string) => choose({ ...shown, [end]: date || undefined }),
  });
  return { shown, choose, inputFor };
}
