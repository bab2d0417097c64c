import { needsMachine, orderInputSchema, orderRoutes } from '@after-sales/contract';
import { dueDateFor } from '@after-sales/rules';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { goBack } from '@/components/common/ScreenHeader';
import { SubmitBar, useAskBeforeLeaving } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useAskBeforeUnload } from '@/hooks/useAskBeforeUnload';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { api } from '@/lib/api';
import { orderHref } from '../order.utils';
import { MachineStep } from './MachineStep';
import { StepDots } from './StepDots';
import { SubjectCard } from './SubjectCard';
import type { NewOrderValues, Subject } from './wizard.types';
import { ReviewStep, WorkStep } from './WorkSteps';

const steps = ['machine', 'work', 'review'] as const;

interface OrderWizardProps {
  given: Partial<NewOrderValues>;
  givenSubject: Subject | undefined;
}

export function OrderWizard({ given, givenSubject }: OrderWizardProps): ReactElement {
  const t = useT();
  const today = useToday();
  const [subject, setSubject] = useState(givenSubject);
  const [step, setStep] = useState<(typeof steps)[number]>(subject ? 'work' : 'machine');
  const form = useApiForm({
    schema: orderInputSchema,
    defaultValues: {
      ...given,
      type: given.type ?? (givenSubject?.machine === null ? 'complaint' : 'repair'),
      urgency: 'normal',
      description: given.description ?? '',
      dueDate: given.dueDate ?? '',
      contactName: '',
      contactPhone: '',
      faultType: null,
      equipmentId: givenSubject?.machine?.id,
      customerId: givenSubject?.customerId,
    },
    onSubmit: async (values, { id }) => {
      const dueDate = values.dueDate ?? dueDateFor(values.urgency ?? 'normal', today);
      const faultType = values.type === 'repair' ? values.faultType : null;
      const order = await api(orderRoutes.create, { body: { ...values, id, dueDate, faultType } });
      toast(t('newOrder.created', { number: order.number }));
      router.replace(orderHref(order));
    },
  });

  const pick = (picked: Subject): void => {
    form.setValue('equipmentId', picked.machine?.id);
    form.setValue('customerId', picked.customerId);
    if (!picked.machine && needsMachine(form.getValues('type'))) form.setValue('type', 'training');
    setSubject(picked);
    setStep('work');
  };
  const leave = useAskBeforeLeaving(form.dirty, () => goBack('/orders'));
  useAskBeforeUnload(form.dirty);
  const previous = step === 'work' && givenSubject ? undefined : steps[steps.indexOf(step) - 1];
  const back = (): void => (previous ? setStep(previous) : leave());
  useSystemBack(back, useIsFocused() && (form.dirty || Boolean(previous)));

  const footers = {
    machine: null,
    work: (
      <SubmitBar
        form={{ ...form, submit: () => form.check(() => setStep('review')) }}
        submitLabel={t('common.next')}
      />
    ),
    review: <SubmitBar form={form} submitLabel={t('newOrder.create')} />,
  };
  const fixed = givenSubject && Boolean(given.alertId ?? given.followUpOfId);
  return (
    <Screen key={step} width="narrow" title={t('orders.new')} onBack={back} footer={footers[step]}>
      <StepDots
        labels={steps.map((name) => t(`newOrder.step.${name}`))}
        current={steps.indexOf(step)}
      />
      {step === 'machine' && (
        <MachineStep customerId={given.customerId ?? undefined} onPick={pick} />
      )}
      {step !== 'machine' && subject && (
        <SubjectCard subject={subject} onChange={fixed ? undefined : () => setStep('machine')} />
      )}
      {step === 'work' && <WorkStep form={form} />}
      {step === 'review' && <ReviewStep form={form} />}
    </Screen>
  );
}
