import { orderRoutes, orderUpdateSchema } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { DateField, FormSheet } from '@/components/forms';
import { useEditsTo } from '@/components/master-data/record-form';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import type { OrderSheetProps } from '../order.utils';
import { RequestFields } from '../RequestFields';

export function EditOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const t = useT();
  const edits = useEditsTo(order);
  const form = useApiForm({
    schema: orderUpdateSchema,
    defaultValues: {
      description: order.description,
      urgency: order.urgency,
      dueDate: order.dueDate ?? '',
      plannedDate: order.plannedDate ?? '',
      contactName: order.contactName ?? '',
      contactPhone: order.contactPhone ?? '',
    },
    onSubmit: async (values): Promise<void> => {
      const body = edits(values);
      // Saving tells the engineer that the order changed.
      if (Object.keys(body).length > 0)
        await api(orderRoutes.update, { params: { id: order.id }, body });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('order.edit.title')} subtitle={order.number} onClose={onClose}>
      <FormProvider {...form}>
        <RequestFields>
          <DateField
            optional
            control={form.control}
            name="plannedDate"
            label={t('field.plannedDate')}
          />
        </RequestFields>
      </FormProvider>
    </FormSheet>
  );
}
