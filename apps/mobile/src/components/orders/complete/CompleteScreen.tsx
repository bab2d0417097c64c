import { availableSteps } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SubmitBar } from '@/components/forms';
import { useReport } from '@/components/reports/useReport';
import { EmptyState } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { orderHref, type OrderProps } from '../order.utils';
import { PhotosField, useWaitForPhotos } from '../PhotosField';
import { OutcomeFields } from './OutcomeFields';
import { ReportParts } from './ReportParts';
import { SignOff } from './SignOff';
import { useCompletionForm } from './useCompletionForm';

export function CompleteScreen({ order }: OrderProps): ReactElement {
  const t = useT();
  const now = useNow();
  const { user } = useAccount();
  const filled = useReport(order).data;
  const form = useCompletionForm(order.id, filled?.report);
  const [status, onBusyChange] = useWaitForPhotos(form);
  const { control } = form;
  const header = { title: t('complete.title'), eyebrow: order.number, back: orderHref(order) };

  // The order turns completed a moment before this screen closes.
  if (!form.saving && !availableSteps(order, user, now).includes('completed')) {
    return (
      <Screen width="narrow" {...header}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('complete.notNow')}
          hint={t(`status.${order.status}`)}
          action={{ label: t('complete.backToOrder'), href: orderHref(order) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      width="narrow"
      {...header}
      footer={<SubmitBar form={status} submitLabel={t('complete.submit')} />}
    >
      <OutcomeFields control={control} />
      <PhotosField
        control={control}
        name="photoKeys"
        label={t('field.photos')}
        onBusyChange={onBusyChange}
      />
      {user.id === order.assigneeId && <ReportParts order={order} form={form} filled={filled} />}
      <SignOff form={form} onBusyChange={onBusyChange} />
    </Screen>
  );
}
