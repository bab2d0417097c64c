import type { Notification } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { useLanguageStore } from '@/stores/language.store';
import { pathOfNotice, type NotificationPermission } from './notice.utils';

const CHANNEL_ID = 'notices';

Notifications.setNotificationHandler({
  // In the foreground the app shows its own toast.
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

Notifications.addNotificationResponseReceivedListener(({ notification }) => {
  const path = notification.request.content.data?.path;
  if (typeof path === 'string') router.push(path);
});

/** Android asks for the permission only once a channel exists. On iOS this does nothing. */
function ensureChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translators[useLanguageStore.getState().language]('inbox.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<void> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

export async function showSystemNotification(notice: Notification): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: { title: notice.title, body: notice.body, data: { path: pathOfNotice(notice) } },
    trigger: { channelId: CHANNEL_ID },
  });
}
