import { onReconnect, probeServer } from '@/stores/connection.store';
import { useSessionStore } from '@/stores/session.store';
import { watchForeground, watchNetwork } from './network';
import { queryClient, refreshQueries } from './query-client';

/** Starts everything that runs behind the screens, and returns what stops it. */
export function startDataLayer(): () => void {
  const stops = [
    watchNetwork(() => void probeServer()),
    watchForeground(() => void refreshQueries()),
    onReconnect(() => void refreshQueries()),
    useSessionStore.subscribe(({ session }, before) => {
      if (before.session && session?.user.id !== before.session.user.id) queryClient.clear();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
