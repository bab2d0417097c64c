import {
  roles,
  userInputSchema,
  userRoutes,
  type Customer,
  type User,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CustomerField } from '@/components/customers/CustomerField';
import { ChoiceField, FormSheet, TextField } from '@/components/forms';
import {
  finishSaving,
  useEditsTo,
  type RecordFormProps,
} from '@/components/master-data/record-form';
import { useApiForm } from '@/hooks/useApiForm';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

interface PersonFormSheetProps extends RecordFormProps<User> {
  person?: User;
  /** Makes a new person this customer's contact. */
  customer?: Customer;
}

export function PersonFormSheet({
  person,
  customer,
  ...sheet
}: PersonFormSheetProps): ReactElement {
  const t = useT();
  const choosesRole = useCan()('user.administer') && !customer;
  const edits = useEditsTo(person);
  const form = useApiForm({
    schema: userInputSchema.omit({ active: true, language: true }),
    defaultValues: person ?? {
      name: '',
      email: '',
      phone: '',
      role: choosesRole ? 'engineer' : 'customer',
      customerId: customer?.id ?? '',
    },
    onSubmit: (body, { id }) =>
      (person
        ? api(userRoutes.update, { params: { id: person.id }, body: edits(body) })
        : api(userRoutes.create, { body: { ...body, id } })
      ).then(finishSaving(sheet, t)),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const title = person ? 'staff.edit' : choosesRole ? 'staff.add' : 'customers.addAccount';
  return (
    <FormSheet title={t(title)} subtitle={customer?.name} form={form} onClose={sheet.onClose}>
      <TextField control={control} name="name" label={t('staff.name')} />
      <TextField
        control={control}
        name="email"
        label={t('field.email')}
        hint={t('staff.emailHint')}
        keypad="email"
        autoComplete="off"
      />
      <TextField
        optional
        control={control}
        name="phone"
        label={t('field.phone')}
        keypad="phone"
        autoComplete="off"
      />
      {choosesRole && (
        <ChoiceField
          control={control}
          name="role"
          label={t('staff.role')}
          hint={t(`staff.can.${role}`)}
          options={roles.map((value) => ({ value, label: t(`role.${value}`) }))}
        />
      )}
      {role === 'customer' && !customer && (
        <CustomerField
          control={control}
          name="customerId"
          label={t('field.customer')}
          valueLabel={person?.customerName}
        />
      )}
    </FormSheet>
  );
}
