import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, useState } from 'react';
import { toast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { haptics } from '@/lib/haptics';
import type { LocalOrder } from '@/lib/offline/order-preview';
import { currentPosition } from '@/lib/position';
import { offeredActions, type OfferedActions, type OrderAction } from './order-actions';

/** The steps that are one tap, with nothing to fill in. */
const taps = {
  accept: { kind: 'accepted' },
  checkIn: { kind: 'check_in' },
  remote: { kind: 'check_in', remote: true },
  checkOut: { kind: 'check_out' },
} as const;

type Tap = keyof typeof taps;
export type SheetAction = Exclude<
  OrderAction,
  Tap | 'report' | 'complete' | 'closeUnresolved' | 'followUp' | 'settle'
>;

const isTap = (action: OrderAction): action is Tap => action in taps;

export interface OrderActions extends OfferedActions {
  start: (action: OrderAction) => void;
  running: OrderAction | undefined;
  error: Error | null;
  sheet: SheetAction | undefined;
  closeSheet: () => void;
}

export const OrderActionsContext = createContext<OrderActions | null>(null);

export function useOrderActions(order: LocalOrder): OrderActions {
  const t = useT();
  const { user } = useAccount();
  const take = useOrderStep(order.id);
  const [sheet, setSheet] = useState<SheetAction>();
  const tap = useMutation({
    mutationFn: async (action: Tap) => {
      const at = new Date().toISOString();
      const position = action === 'checkIn' ? await currentPosition() : {};
      await take({ ...taps[action], ...position, at });
      if ('locationFlag' in position) toast(t('order.checkedInWithoutPosition'), 'warning');
      else haptics.success();
    },
  });

  const start = (action: OrderAction): void => {
    if (tap.isPending) return;
    if (isTap(action)) tap.mutate(action);
    else if (action === 'settle') router.setParams({ tab: 'costs', ask: 'settle' });
    else if (action === 'report') router.push(`/orders/${order.id}/report`);
    else if (action === 'complete' || action === 'closeUnresolved') {
      router.push(`/orders/${order.id}/complete`);
    } else if (action === 'followUp') router.push(`/orders/new?followUpOfId=${order.id}`);
    else setSheet(action);
  };

  return {
    ...offeredActions(order, user, useNow()),
    start,
    running: tap.isPending ? tap.variables : undefined,
    error: tap.error,
    sheet,
    closeSheet: () => setSheet(undefined),
  };
}
