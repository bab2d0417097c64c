import { needsMachine, orderRoutes } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { OrderProps } from '@/components/orders/order.utils';
import { Badge, Button, confirm, InlineError } from '@/components/ui';
import { usePendingSteps } from '@/hooks/usePendingSteps';
import { useT } from '@/hooks/useT';
import { newId } from '@/lib/ids';
import { enqueue } from '@/lib/offline';

interface FollowUpOfferProps extends OrderProps {
  /** What failed, as the new order will describe it. */
  description: string;
  followUpId: string | undefined;
  onAsked: (followUpId: string) => void;
}

export function FollowUpOffer({
  order,
  description,
  followUpId,
  onAsked,
}: FollowUpOfferProps): ReactElement {
  const t = useT();
  const isWaiting = usePendingSteps(orderRoutes.create, order.id).some(
    ({ body }) => body.id === followUpId
  );
  const made = order.followUps.find(({ id }) => id === followUpId);
  const label = t('taskReport.followUp');
  const ask = useMutation({
    networkMode: 'always',
    async mutationFn() {
      if (
        !(await confirm({
          title: label,
          message: description,
          confirmLabel: t('taskReport.followUpConfirm'),
        }))
      )
        return;
      const { type, equipmentId, customerId } = order;
      const body = {
        id: newId(),
        type: needsMachine(type) ? ('repair' as const) : type,
        ...{ equipmentId, customerId, description },
        followUpOfId: order.id,
      };
      // The row is saved first, so that a restart in between cannot lead to asking twice.
      onAsked(body.id);
      await enqueue({ route: orderRoutes.create, input: { body }, workOrderId: order.id, label });
    },
  });

  if (made) return <Badge tone="info" icon="link" label={t('taskReport.followUpMade', made)} />;
  if (isWaiting)
    return <Badge tone="info" icon="time-outline" label={t('taskReport.followUpWaiting')} />;
  return (
    <>
      <InlineError error={ask.error} />
      <Button
        compact
        variant="outline"
        icon="add-circle-outline"
        label={label}
        loading={ask.isPending}
        onPress={() => ask.mutate()}
      />
    </>
  );
}
