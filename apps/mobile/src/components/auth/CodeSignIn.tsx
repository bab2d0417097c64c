import { authRoutes, signInInputSchema } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { SubmitBar, TextField } from '@/components/forms';
import { Button, Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { startSession } from '@/stores/session.store';

interface StepProps {
  email: string;
  /** Gives way to the form's own error, which would say the same. */
  serverProblem: ReactElement;
  onOtherStep: (email: string, asked: boolean) => void;
}

function AskForCode({ email, serverProblem, onOtherStep }: StepProps): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: authRoutes.requestCode.body,
    defaultValues: { email },
    onSubmit: (body) =>
      api(authRoutes.requestCode, { body }).then(() => onOtherStep(body.email, true)),
  });
  return (
    <>
      {!form.error && serverProblem}
      <TextField
        control={form.control}
        name="email"
        keypad="email"
        label={t('field.email')}
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} submitLabel={t(form.error ? 'common.retry' : 'signIn.continue')} />
      <Button
        compact
        variant="ghost"
        label={t('signIn.haveCode')}
        onPress={() => onOtherStep(form.getValues('email'), false)}
      />
    </>
  );
}

function EnterCode({ email, serverProblem, onOtherStep }: StepProps): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: signInInputSchema,
    defaultValues: { email, code: '' },
    onSubmit: (body) => api(authRoutes.verifyCode, { body }).then(startSession),
  });
  return (
    <>
      {!form.error && serverProblem}
      <TextField control={form.control} name="email" keypad="email" label={t('field.email')} />
      <TextField
        control={form.control}
        name="code"
        keypad="whole"
        autoComplete="one-time-code"
        autoFocus={email !== ''}
        label={t('signIn.code')}
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} submitLabel={t(form.error ? 'common.retry' : 'signIn.title')} />
      <Button
        compact
        variant="ghost"
        label={t('signIn.newCode')}
        onPress={() => onOtherStep(form.getValues('email'), false)}
      />
    </>
  );
}

export function CodeSignIn({
  sendsMail,
  serverProblem,
}: Pick<StepProps, 'serverProblem'> & { sendsMail: boolean }): ReactElement {
  const t = useT();
  const [{ email, asked, entering }, setStep] = useState({
    email: '',
    asked: false,
    entering: false,
  });
  const step: StepProps = {
    email,
    serverProblem,
    onOtherStep: (email, asked) => setStep({ email, asked, entering: !entering }),
  };
  return (
    <>
      {asked && (
        <Notice
          message={sendsMail ? t('signIn.mailed', { email }) : t('signIn.askAdministrator')}
        />
      )}
      {entering ? <EnterCode {...step} /> : <AskForCode {...step} />}
    </>
  );
}
