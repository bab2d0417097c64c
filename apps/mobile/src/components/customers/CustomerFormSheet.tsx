import { customerInputSchema, customerRoutes, type Customer } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import {
  finishSaving,
  useEditsTo,
  type RecordFormProps,
} from '@/components/master-data/record-form';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

export function CustomerFormSheet({
  customer,
  ...sheet
}: RecordFormProps<Customer> & { customer?: Customer }): ReactElement {
  const t = useT();
  const edits = useEditsTo(customer);
  const form = useApiForm({
    schema: customerInputSchema.omit({ active: true }),
    defaultValues: customer ?? { name: '', contactName: '', contactPhone: '', address: '' },
    onSubmit: (body, { id }) =>
      (customer
        ? api(customerRoutes.update, { params: { id: customer.id }, body: edits(body) })
        : api(customerRoutes.create, { body: { ...body, id } })
      ).then(finishSaving(sheet, t)),
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      onClose={sheet.onClose}
    >
      <TextField control={control} name="name" label={t('field.name')} />
      <TextField optional control={control} name="contactName" label={t('field.contactName')} />
      <TextField
        optional
        control={control}
        name="contactPhone"
        label={t('field.contactPhone')}
        keypad="phone"
        autoComplete="off"
      />
      <TextField optional multiline control={control} name="address" label={t('field.address')} />
    </FormSheet>
  );
}
