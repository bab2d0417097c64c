import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { RefusedSteps } from '@/components/sync/RefusedSteps';
import { InlineError, Notice, SegmentedTabs, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';
import type { OrderProps } from '../order.utils';
import { StepSheet } from '../steps/StepSheet';
import { TrackingSheet } from '../steps/TrackingSheet';
import { ActionButton, PinnedActions } from './ActionButtons';
import { orderTabs } from './order-tabs';
import { OrderPlate } from './OrderPlate';
import { OrderActionsContext, useOrderActions } from './useOrderActions';
import { TimerCard } from './Visits';

function DeclinedNotice({ order }: OrderProps): ReactElement | null {
  const t = useT();
  const { user } = useAccount();
  const event = order.events.filter(({ kind }) => kind === 'declined').at(-1);
  if (!order.declinedAt || !event) return null;
  if (event.userId === user.id) return <Notice tone="warning" message={t('order.decline.byMe')} />;
  const title = t('order.decline.by', { name: event.userName ?? '' });
  return <Notice tone="warning" title={title} message={event.text ?? undefined} />;
}

export function OrderDetail({
  order,
  onRefresh,
}: OrderProps & { onRefresh: () => unknown }): ReactElement {
  const t = useT();
  const can = useCan();
  const desk = useIsDesk();
  const params = useLocalSearchParams<{ tab?: string; ask?: string }>();
  const actions = useOrderActions(order);
  const tabs = orderTabs.filter(({ access, shows }) => can(access) && (shows?.(order) ?? true));
  const tab = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  const pinned = actions.pinned.length > 0 && (
    <>
      {actions.running === 'checkIn' && (
        <Text role="status" variant="small" color="secondary" align="center">
          {t('order.locating')}
        </Text>
      )}
      <PinnedActions />
    </>
  );
  return (
    <OrderActionsContext value={actions}>
      <Screen
        back="/orders"
        eyebrow={order.number}
        title={t(`orderType.${order.type}`)}
        onRefresh={onRefresh}
        actions={desk && pinned}
        footer={!desk && pinned}
      >
        <OrderPlate order={order} />
        <InlineError error={actions.error} />
        <RefusedSteps workOrderId={order.id} />
        <DeclinedNotice order={order} />
        <TimerCard
          order={order}
          stop={actions.others.includes('checkOut') && <ActionButton compact action="checkOut" />}
        />
        {tab && tabs.length > 1 && (
          <SegmentedTabs
            label={t('order.tabs')}
            tabs={tabs.map(({ value, label }) => ({ value, label: t(label) }))}
            value={tab.value}
            onChange={(value) => router.setParams({ tab: value })}
          />
        )}
        {tab && <tab.Content order={order} />}
      </Screen>
      {actions.sheet && (
        <StepSheet action={actions.sheet} order={order} onClose={actions.closeSheet} />
      )}
      {params.ask === 'rating' && (
        <TrackingSheet order={order} onClose={() => router.setParams({ ask: undefined })} />
      )}
    </OrderActionsContext>
  );
}
