import type { OrderSummary } from '@after-sales/contract';
import { attentionOf, type Attention } from '@after-sales/rules';
import { useCallback } from 'react';
import { useCan } from '@/hooks/useCan';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';

/** Why an order stands out to this user. Customers are not shown the service team's troubles. */
export function useAttention(): (order: OrderSummary) => Attention[] {
  const now = useNow();
  const today = useToday();
  const isStaff = useCan()('order.seeInternal');
  return useCallback(
    (order) => attentionOf(order, now, today).filter((reason) => isStaff || reason === 'urgent'),
    [now, today, isStaff]
  );
}
