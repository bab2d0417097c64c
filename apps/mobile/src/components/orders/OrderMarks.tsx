import type { Attention } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Badge, Row, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { ListedOrder } from './order.utils';
import { useAttention } from './useAttention';

export const attentionLooks: Record<Attention, { tone: Tone; icon: IconName }> = {
  declined: { tone: 'error', icon: 'hand-left-outline' },
  engineerInactive: { tone: 'error', icon: 'person-remove-outline' },
  unaccepted: { tone: 'warning', icon: 'hourglass-outline' },
  overdue: { tone: 'error', icon: 'alarm-outline' },
  urgent: { tone: 'orange', icon: 'flash-outline' },
};

/** The badges that make an order stand out; nothing when all is well. */
export function OrderMarks({ order }: { order: ListedOrder }): ReactElement | null {
  const t = useT();
  const reasons = useAttention()(order);
  const unresolved = order.outcome === 'not_resolved';
  const [waiting, refused] = [Boolean(order.waitingSteps), Boolean(order.refusedSteps)];
  if (reasons.length === 0 && !unresolved && !waiting && !refused) return null;
  return (
    <Row wrap gap="xs">
      {reasons.map((reason) => (
        <Badge key={reason} label={t(`attention.${reason}`)} {...attentionLooks[reason]} />
      ))}
      {unresolved && <Badge tone="warning" label={t('outcome.not_resolved')} />}
      {waiting && <Badge tone="warning" icon="cloud-upload-outline" label={t('order.waiting')} />}
      {refused && <Badge tone="error" icon="alert-circle-outline" label={t('order.refused')} />}
    </Row>
  );
}
