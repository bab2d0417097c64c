import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '@/lib/push/notice.utils';
import {
  readNotificationPermission,
  requestNotificationPermission,
} from '@/lib/push/system-notifications';

interface PermissionControl {
  status: NotificationPermission | undefined;
  request: () => Promise<void>;
}

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function useNotificationPermission(): PermissionControl {
  const { data, refetch } = useQuery({
    queryKey: ['notification permission'],
    queryFn: readNotificationPermission,
  });
  return {
    status: data,
    async request() {
      await requestNotificationPermission();
      await refetch();
    },
  };
}
