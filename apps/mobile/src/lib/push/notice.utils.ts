import type { Notification } from '@after-sales/contract';

/** `unsupported` is a browser without notifications, as every one is on plain HTTP. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The screen that a notice is about. */
export function pathOfNotice({ topic, workOrderId, partId }: Notification): string {
  if (workOrderId) return `/orders/${workOrderId}`;
  if (partId) return `/parts/${partId}`;
  return { orders: '/orders', costs: '/settlement', parts: '/parts', alerts: '/alerts' }[topic];
}
