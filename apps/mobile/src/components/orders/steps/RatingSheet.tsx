import { ratingInputSchema, ratingItems, type OrderSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormSheet, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { StarInput } from '../Stars';

interface RatingSheetProps {
  order: OrderSummary;
  onClose: () => void;
}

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
        <Controller
          key={item}
          control={form.control}
          name={item}
          render={({ field, fieldState }) => (
            <StarInput
              label={t(`rating.${item}`)}
              value={Number(field.value)}
              onChange={field.onChange}
              error={fieldState.error && t('order.rate.choose')}
            />
          )}
        />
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
