import { ratingInputSchema, ratingItems, type OrderSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { bound, type InputProps } from '@/components/forms/Field';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { StarInput } from '../Stars';

interface RatingSheetProps {
  order: OrderSummary;
  onClose: () => void;
}

function RequiredStars({ label, value, onChange, error }: InputProps<number>): ReactElement {
  const t = useT();
  return (
    <StarInput
      label={label}
      value={Number(value)}
      onChange={onChange}
      error={error && t('order.rate.choose')}
    />
  );
}

const StarsField = bound(RequiredStars);

export function RatingSheet({ order, onClose }: RatingSheetProps): ReactElement {
  const t = useT();
  const take = useOrderStep(order.id);
  const form = useApiForm({
    schema: ratingInputSchema,
    defaultValues: { timeliness: 0, quality: 0, attitude: 0, comment: '' },
    onSubmit: async (rating, { id }) => {
      await take({ ...rating, id, kind: 'rated' });
      toast(t('order.rate.thanks'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('order.do.rate')}
      subtitle={dotted(order.number, order.assigneeName)}
      submitLabel={t('order.rate.send')}
      onClose={onClose}
    >
      {ratingItems.map((item) => (
        <StarsField key={item} control={form.control} name={item} label={t(`rating.${item}`)} />
      ))}
      <TextField
        optional
        multiline
        control={form.control}
        name="comment"
        label={t('order.rate.comment')}
      />
    </FormSheet>
  );
}
