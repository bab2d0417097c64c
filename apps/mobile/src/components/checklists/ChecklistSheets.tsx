import {
  checklistRowSchema,
  labelSchema,
  type ChecklistRow,
  type Label,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, TextField } from '@/components/forms';
import { Button, Columns } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { newId } from '@/lib/ids';

interface ItemSheetProps<Item> {
  /** Undefined for a new one. */
  item: Item | undefined;
  /** Called with nothing to remove it. */
  onSave: (item?: Item) => void;
  onClose: () => void;
}

const blank = { en: '', zh: '' };

export function GroupSheet({ item, onSave, onClose }: ItemSheetProps<Label>): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: labelSchema,
    defaultValues: item ?? blank,
    onSubmit: (label) => onSave(label),
  });
  return (
    <FormSheet
      title={t(item ? 'checklist.editGroup' : 'checklist.addGroup')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <TextField control={form.control} name="en" label={t('checklist.english')} />
      <TextField
        control={form.control}
        name="zh"
        label={t('checklist.chinese')}
        hint={t('checklist.languagesHint')}
      />
      {item && (
        <Button
          compact
          variant="ghost"
          icon="trash-outline"
          label={t('checklist.removeGroup')}
          onPress={() => onSave()}
        />
      )}
    </FormSheet>
  );
}

const kinds = ['check', 'measurement'] as const;

export function RowSheet({ item, onSave, onClose }: ItemSheetProps<ChecklistRow>): ReactElement {
  const t = useT();
  const fresh = { key: newId(), kind: 'check', label: blank, unit: '' } as const;
  const form = useApiForm({
    schema: checklistRowSchema,
    defaultValues: { ...fresh, ...item },
    onSubmit: (row) => onSave(row),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  // An error about the pair of limits is shown under the upper one.
  const recheckLimits = (): void => void (form.getFieldState('max').invalid && form.trigger('max'));
  return (
    <FormSheet
      title={t(item ? 'checklist.editRow' : 'checklist.addRow')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('field.type')}
        options={kinds.map((value) => ({ value, label: t(`checklist.kind.${value}`) }))}
      />
      <TextField control={control} name="label.en" label={t('checklist.english')} />
      <TextField
        control={control}
        name="label.zh"
        label={t('checklist.chinese')}
        hint={t('checklist.languagesHint')}
      />
      {kind === 'measurement' && (
        <>
          <Columns minWidth={120}>
            <TextField
              control={control}
              name="min"
              onBlur={recheckLimits}
              keypad="signed"
              label={t('checklist.min')}
            />
            <TextField control={control} name="max" keypad="signed" label={t('checklist.max')} />
          </Columns>
          <TextField
            control={control}
            name="unit"
            keypad="code"
            label={t('task.field.unit')}
            hint={t('checklist.limitsHint')}
          />
        </>
      )}
      {item && (
        <Button
          compact
          variant="ghost"
          icon="trash-outline"
          label={t('checklist.removeRow')}
          onPress={() => onSave()}
        />
      )}
    </FormSheet>
  );
}
