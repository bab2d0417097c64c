import {
  costCategories,
  costNoteInputSchema,
  noteKinds,
  payers,
  settlementRoutes,
  type OrderCosts,
  type Statement,
} from '@after-sales/contract';
import { approvedOf, balanceOf } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

interface NoteSheetProps {
  statement: Statement;
  costs: OrderCosts;
  onClose: () => void;
}

export function NoteSheet({ statement, costs, onClose }: NoteSheetProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const charges = [...approvedOf(costs.lines), ...costs.notes];
  const form = useApiForm({
    schema: costNoteInputSchema,
    defaultValues: {
      workOrderId: statement.workOrderId,
      kind: 'credit',
      category: charges[0]?.category ?? 'labour',
      payer: charges[0]?.payer ?? costs.defaultPayer,
      amount: '',
      reason: '',
    },
    async onSubmit(values, { id }) {
      const { number } = await api(settlementRoutes.addNote, { body: { ...values, id } });
      toast(t('costNote.issued', { number }));
      onClose();
    },
  });
  const { control } = form;
  const [kind, category, payer] = useWatch({ control, name: ['kind', 'category', 'payer'] });
  const limit = formats.money(balanceOf(charges, { category, payer }));
  return (
    <FormSheet
      title={t('costNote.add')}
      subtitle={t('costNote.corrects', { number: statement.number })}
      submitLabel={t('costNote.issue')}
      form={form}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('costForm.kind')}
        options={noteKinds.map((value) => ({ value, label: t(`costNote.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('cost.category')}
        options={costCategories.map((value) => ({ value, label: t(`costCategory.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="payer"
        label={t('cost.payer')}
        options={payers.map((value) => ({ value, label: t(`payer.${value}`) }))}
      />
      <TextField
        control={control}
        name="amount"
        keypad="decimal"
        label={t('cost.amount')}
        hint={kind === 'credit' ? t('costNote.limit', { amount: limit }) : undefined}
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('field.reason')}
        hint={t(payer === 'customer' ? 'costNote.finalAndShared' : 'costNote.final')}
      />
    </FormSheet>
  );
}
