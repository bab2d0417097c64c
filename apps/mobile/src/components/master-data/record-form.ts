import type { Translate } from '@after-sales/locales';
import { toast } from '@/components/ui';

export interface RecordFormProps<Item> {
  onClose: () => void;
  /** Runs after the form has closed. */
  onSaved?: (item: Item) => void;
}

export function finishSaving<Item>({ onClose, onSaved }: RecordFormProps<Item>, t: Translate) {
  return (item: Item): void => {
    toast(t('common.saved'));
    onClose();
    onSaved?.(item);
  };
}
