import { partRequestRoutes, type CostLine, type Order } from '@after-sales/contract';
import {
  isFinished,
  settlementBlockers,
  settlesUnratedAt,
  suggestedLabour,
  visitsOf,
} from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, InlineError, Notice, Row, Sheet, Text, toast } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { CostSummary } from './CostSummary';
import { useApproval } from './Decisions';

interface SettleSheetProps {
  order: Order;
  lines: readonly CostLine[];
  onClose: () => void;
}

/** Says what blocks settlement, with the way to fix each, and what is worth a look first. */
export function SettleSheet({ order, lines, onClose }: SettleSheetProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const take = useOrderStep(order.id);
  const approval = useApproval();
  const openRequests = useApiList(partRequestRoutes.list, {
    query: { workOrderId: order.id, status: 'requested,approved' },
  }).items.length;
  const pending = lines.filter(({ status }) => status === 'pending');
  const blockers = settlementBlockers({ ...order, pendingCostLines: pending.length }, useNow());
  const clear = isFinished(order.status) && blockers.length === 0;
  const unbilled = suggestedLabour(visitsOf(order.events), lines).length;
  const settling = useMutation({
    async mutationFn() {
      await take({ kind: 'settled' });
      toast(t('settle.done', { count: 1 }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('settle.title', { number: order.number })}
      subtitle={order.customerName}
      onClose={onClose}
      footer={
        <>
          <InlineError error={settling.error ?? approval.error} />
          <Button
            label={t('settle.confirm')}
            disabled={!clear}
            loading={settling.isPending}
            onPress={() => settling.mutate()}
          />
        </>
      }
    >
      {blockers.includes('undecided_costs') && (
        <Notice
          tone="error"
          title={t('settle.undecided', { count: pending.length })}
          message={t('error.undecided_costs')}
        >
          <Row wrap>
            <Button
              compact
              variant="outline"
              icon="list-outline"
              label={t('settle.review')}
              onPress={onClose}
            />
            <Button
              compact
              variant="outline"
              icon="checkmark-done"
              label={t('costs.approveAll', { count: pending.length })}
              loading={approval.isPending}
              onPress={() => approval.mutate(pending)}
            />
          </Row>
        </Notice>
      )}
      {blockers.includes('awaiting_rating') && order.completedAt && (
        <Notice
          tone="error"
          title={t('settle.unrated')}
          message={t('settle.unratedUntil', {
            time: formats.dateTime(settlesUnratedAt(order.completedAt).toISOString()),
          })}
        >
          <Row wrap>
            <Button
              compact
              variant="outline"
              icon="qr-code-outline"
              label={t('settle.askRating')}
              onPress={() => router.setParams({ ask: 'rating' })}
            />
          </Row>
        </Notice>
      )}
      {clear && <Notice tone="success" message={t('settle.clear')} />}
      {unbilled > 0 && (
        <Notice tone="warning" message={t('settle.unbilledVisits', { count: unbilled })} />
      )}
      {openRequests > 0 && (
        <Notice tone="warning" message={t('settle.openRequests', { count: openRequests })} />
      )}
      <CostSummary lines={lines} />
      <Text variant="small" color="secondary">
        {t('settle.locks')}
      </Text>
    </Sheet>
  );
}
