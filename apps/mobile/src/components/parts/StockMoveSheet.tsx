import { stockMoveInputSchema, stockRoutes, type Part } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { finishSaving } from '@/components/master-data/record-form';
import { FactRow } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

export type MoveReason = 'receive' | 'adjust';

const explainedMoveSchema = stockMoveInputSchema.refine(
  ({ reason, note }) => reason !== 'adjust' || Boolean(note),
  { path: ['note'], message: 'validation.required' }
);

interface StockMoveSheetProps {
  part: Part;
  reason: MoveReason;
  onClose: () => void;
}

export function StockMoveSheet({ part, reason, onClose }: StockMoveSheetProps): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: explainedMoveSchema,
    defaultValues: { partId: part.id, reason, delta: '', note: '' },
    onSubmit: (body, { id }) =>
      api(stockRoutes.move, { body: { ...body, id } }).then(finishSaving({ onClose }, t)),
  });
  const adjusting = reason === 'adjust';
  return (
    <FormSheet title={t(`parts.${reason}`)} subtitle={part.name} form={form} onClose={onClose}>
      <FactRow mono label={t('parts.inStock')} value={`${part.stock} ${part.unit}`} />
      <TextField
        control={form.control}
        name="delta"
        label={t(adjusting ? 'parts.change' : 'parts.quantity')}
        hint={adjusting ? t('parts.changeHint') : undefined}
        keypad={adjusting ? 'signed' : 'whole'}
      />
      <TextField
        control={form.control}
        name="note"
        optional={!adjusting}
        label={t(adjusting ? 'field.reason' : 'parts.note')}
      />
    </FormSheet>
  );
}
