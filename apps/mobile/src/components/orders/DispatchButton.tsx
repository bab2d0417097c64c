import type { OrderSummary } from '@after-sales/contract';
import { availableSteps } from '@after-sales/rules';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { DispatchSheet } from './steps/DispatchSheet';
import { useAttention } from './useAttention';

const DispatchContext = createContext<(order: OrderSummary) => void>(() => undefined);

export function useDispatch(): (order: OrderSummary) => void {
  return use(DispatchContext);
}

/** Holds the sheet above the lists, since a live update can take away the row that opened it. */
export function DispatchHost({
  day,
  children,
}: {
  day?: string;
  children: ReactNode;
}): ReactElement {
  const [order, setOrder] = useState<OrderSummary>();
  return (
    <DispatchContext value={setOrder}>
      {children}
      {order && <DispatchSheet order={order} day={day} onClose={() => setOrder(undefined)} />}
    </DispatchContext>
  );
}

/** Whether an order waits for a dispatcher: it is new, or stuck with its engineer. */
export function useAwaitsDispatch(): (order: OrderSummary) => boolean {
  const now = useNow();
  const { user } = useAccount();
  const attentionOf = useAttention();
  return (order) =>
    availableSteps(order, user, now).includes('dispatched') &&
    (order.status === 'new' ||
      attentionOf(order).some((reason) => reason !== 'overdue' && reason !== 'urgent'));
}

interface DispatchButtonProps {
  order: OrderSummary;
  iconOnly?: boolean;
}

export function DispatchButton({ order, iconOnly }: DispatchButtonProps): ReactElement {
  const t = useT();
  const dispatch = useDispatch();
  const label = t(order.status === 'new' ? 'order.do.dispatch' : 'order.do.redispatch');
  const name = `${label} ${order.number}`;
  const action = { icon: 'paper-plane-outline', onPress: () => dispatch(order) } as const;
  if (iconOnly) return <IconButton filled label={name} {...action} />;
  return <Button compact variant="outline" label={label} aria-label={name} {...action} />;
}
