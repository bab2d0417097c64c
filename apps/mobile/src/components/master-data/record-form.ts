import type { Translate } from '@after-sales/locales';
import { useState } from 'react';
import { toast } from '@/components/ui';

export interface RecordFormProps<Item> {
  onClose: () => void;
  /** Runs after the form has closed. */
  onSaved?: (item: Item) => void;
}

/** Picks the values that were edited, so that a save does not undo what others changed meanwhile. */
export function useEditsTo(record: object | undefined) {
  const [opened] = useState(() => new Map(Object.entries(record ?? {})));
  return <Values extends object>(values: Values) =>
    Object.fromEntries(
      Object.entries(values).filter(([field, value]) => value !== opened.get(field))
    ) as Partial<Values>;
}

export function finishSaving<Item>({ onClose, onSaved }: RecordFormProps<Item>, t: Translate) {
  return (item: Item): void => {
    toast(t('common.saved'));
    onClose();
    onSaved?.(item);
  };
}
