import { eventInputSchemas } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import type { OrderSheetProps } from '../order.utils';

const reasonSchema = eventInputSchemas.cancelled.pick({ text: true });

const wordings = {
  declined: { title: 'order.do.decline', hint: 'order.decline.hint', submit: 'order.decline.send' },
  cancelled: { title: 'order.do.cancel', hint: 'order.cancel.hint', submit: 'order.do.cancel' },
} as const;

export function ReasonSheet({
  kind,
  order,
  onClose,
}: OrderSheetProps & { kind: keyof typeof wordings }): ReactElement {
  const t = useT();
  const take = useOrderStep(order.id);
  const { title, hint, submit } = wordings[kind];
  const form = useApiForm({
    schema: reasonSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }, { id }) => take({ id, kind, text }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(title)}
      subtitle={order.number}
      submitLabel={t(submit)}
      danger={kind === 'cancelled'}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('field.reason')}
        hint={t(hint)}
      />
    </FormSheet>
  );
}
