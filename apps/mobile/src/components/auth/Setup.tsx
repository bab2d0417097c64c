import { authRoutes, setupInputSchema } from '@after-sales/contract';
import { getCalendars, getLocales } from 'expo-localization';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmitBar, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { useLanguageStore } from '@/stores/language.store';
import { startSession } from '@/stores/session.store';
import { AuthFrame } from './AuthFrame';

export function Setup(): ReactElement {
  const t = useT();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const language = useLanguageStore((state) => state.language);
  const status = useApiQuery(authRoutes.status).data;
  const form = useApiForm({
    schema: setupInputSchema,
    defaultValues: {
      setupCode: code,
      organisation: {
        name: '',
        timeZone: getCalendars()[0].timeZone ?? 'UTC',
        currency: getLocales()[0].currencyCode ?? (language === 'zh' ? 'CNY' : 'USD'),
      },
      admin: { name: '', email: '' },
    },
    onSubmit: (values) =>
      api(authRoutes.setup, { body: { ...values, admin: { ...values.admin, language } } }).then(
        startSession
      ),
  });
  const { control } = form;
  if (status?.needsSetup === false) return <Redirect href="/sign-in" />;
  return (
    <AuthFrame title={t('setup.title')}>
      <TextField control={control} name="organisation.name" label={t('setup.name')} />
      <Columns minWidth={130}>
        <TextField
          control={control}
          name="organisation.timeZone"
          keypad="code"
          label={t('setup.timeZone')}
        />
        <TextField
          control={control}
          name="organisation.currency"
          keypad="code"
          label={t('setup.currency')}
        />
      </Columns>
      <TextField
        optional
        control={control}
        name="organisation.servicePhone"
        keypad="phone"
        label={t('setup.servicePhone')}
        hint={t('setup.servicePhoneHint')}
      />
      <TextField
        control={control}
        name="admin.name"
        autoComplete="name"
        label={t('setup.yourName')}
      />
      <TextField
        control={control}
        name="admin.email"
        keypad="email"
        label={t('field.email')}
        onSubmitEditing={form.submit}
      />
      <TextField
        control={control}
        name="setupCode"
        keypad="code"
        label={t('setup.code')}
        hint={t('setup.codeHint')}
      />
      <SubmitBar form={form} submitLabel={t('setup.submit')} />
    </AuthFrame>
  );
}
