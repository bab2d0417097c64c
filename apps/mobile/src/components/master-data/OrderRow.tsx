import type { OrderSummary } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { MenuRow, StatusBadge } from '@/components/ui';
import { useT } from '@/hooks/useT';

export function OrderRow({ order }: { order: OrderSummary }): ReactElement {
  const t = useT();
  return (
    <MenuRow
      href={`/orders/${order.id}`}
      title={order.number}
      hint={`${t(`orderType.${order.type}`)} · ${order.description}`}
      trailing={<StatusBadge status={order.status} />}
    />
  );
}
