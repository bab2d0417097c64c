import { organisationRoutes, profileInputSchema, userRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { useAccount } from '@/hooks/useAccount';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { updateAccount } from '@/stores/session.store';

interface SheetProps {
  onClose: () => void;
}

export function ProfileSheet({ onClose }: SheetProps): ReactElement {
  const t = useT();
  const { name, phone } = useAccount().user;
  const form = useApiForm({
    schema: profileInputSchema,
    defaultValues: { name, phone },
    async onSubmit(body) {
      await updateAccount({ user: await api(userRoutes.updateProfile, { body }) });
      onClose();
    },
  });
  return (
    <FormSheet title={t('settings.profile')} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('setup.yourName')} />
      <TextField
        optional
        control={form.control}
        name="phone"
        keypad="phone"
        label={t('field.phone')}
      />
    </FormSheet>
  );
}

export function CompanySheet({ onClose }: SheetProps): ReactElement {
  const t = useT();
  const route = organisationRoutes.updateOrganisation;
  const form = useApiForm({
    schema: route.body.omit({ currency: true }),
    defaultValues: useAccount().organisation,
    async onSubmit(body) {
      await updateAccount({ organisation: await api(route, { body }) });
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet title={t('settings.companyDetails')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('setup.name')} />
      <TextField optional control={control} name="address" label={t('field.address')} />
      <TextField
        optional
        control={control}
        name="servicePhone"
        keypad="phone"
        label={t('setup.servicePhone')}
        hint={t('setup.servicePhoneHint')}
      />
      <TextField control={control} name="timeZone" keypad="code" label={t('setup.timeZone')} />
      <TextField
        control={control}
        name="warrantyMonths"
        keypad="whole"
        label={t('settings.warrantyMonths')}
      />
    </FormSheet>
  );
}
