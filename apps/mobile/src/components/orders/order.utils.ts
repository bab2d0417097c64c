import type { OrderSummary } from '@after-sales/contract';
import { dotted, type Translate } from '@after-sales/locales';
import type { Href } from 'expo-router';
import type { LocalOrder } from '@/lib/offline/order-preview';

export interface OrderProps {
  order: LocalOrder;
}

export interface OrderSheetProps extends OrderProps {
  onClose: () => void;
}

/** A list's row; an engineer's also says what the queue holds for it. */
export type ListedOrder = OrderSummary & Partial<Pick<LocalOrder, 'waitingSteps' | 'refusedSteps'>>;

export function orderHref(order: { id: string }): Href {
  return `/orders/${order.id}`;
}

/** What an order is known by: its machine's serial number or, without a machine, its type. */
export function plateOf(order: OrderSummary, t: Translate): string {
  return order.serialNo ?? t(`orderType.${order.type}`);
}

export function partiesOf(order: OrderSummary): string {
  return dotted(order.model, order.customerName);
}

export function ageOf(instant: string, now: Date, t: Translate): string {
  const minutes = Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
  if (minutes < 1) return t('order.age.now');
  if (minutes < 60) return t('order.age.minutes', { count: minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return t('order.age.hours', { count: hours });
  return t('order.age.days', { count: Math.floor(hours / 24) });
}
