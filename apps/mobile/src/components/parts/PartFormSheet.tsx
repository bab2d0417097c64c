import { newPartSchema, partRoutes, type Part } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import {
  finishSaving,
  useEditsTo,
  type RecordFormProps,
} from '@/components/master-data/record-form';
import { Columns } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { CategoryField } from './CategoryField';

export function PartFormSheet({
  part,
  ...sheet
}: RecordFormProps<Part> & { part?: Part }): ReactElement {
  const t = useT();
  const edits = useEditsTo(part);
  const blank = { code: '', name: '', categoryId: '', unitPrice: '', minStock: '0', stock: '0' };
  const form = useApiForm({
    schema: newPartSchema.omit({ id: true, active: true }),
    defaultValues: part ? { ...part, stock: undefined } : { ...blank, unit: t('parts.pieces') },
    onSubmit: (body, { id }) =>
      (part
        ? api(partRoutes.update, { params: { id: part.id }, body: edits(body) })
        : api(partRoutes.create, { body: { ...body, id } })
      ).then(finishSaving(sheet, t)),
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(part ? 'parts.editPart' : 'parts.add.part')}
      form={form}
      onClose={sheet.onClose}
    >
      <TextField control={control} name="code" label={t('parts.code')} keypad="code" />
      <TextField control={control} name="name" label={t('field.name')} />
      <CategoryField
        control={control}
        name="categoryId"
        label={t('parts.category')}
        valueLabel={part?.categoryName}
      />
      <Columns minWidth={120}>
        <TextField
          control={control}
          name="unitPrice"
          label={t('parts.unitPrice')}
          keypad="decimal"
        />
        <TextField control={control} name="unit" label={t('parts.unit')} keypad="code" />
      </Columns>
      {!part && (
        <TextField control={control} name="stock" label={t('parts.openingStock')} keypad="whole" />
      )}
      <TextField
        control={control}
        name="minStock"
        label={t('parts.minStock')}
        hint={t('parts.minStockHint')}
        keypad="whole"
      />
    </FormSheet>
  );
}
