import type { Notification as Notice } from '@after-sales/contract';
import { pathOfNotice, type NotificationPermission } from './notice.utils';

export function readNotificationPermission(): Promise<NotificationPermission> {
  if (!isSecureContext || !('Notification' in window)) return Promise.resolve('unsupported');
  const { permission } = Notification;
  return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
}

export async function requestNotificationPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** Through the service worker, the only way on Android. `public/notice-click.js` takes the tap. */
export async function showSystemNotification(notice: Notice): Promise<void> {
  if (document.hasFocus() || (await readNotificationPermission()) !== 'granted') return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(notice.title, {
    body: notice.body,
    tag: notice.id,
    icon: '/app/icon-192.png',
    data: { url: `/app${pathOfNotice(notice)}` },
  });
}
