import type { ReactElement } from 'react';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { useT } from '@/hooks/useT';
import { Strip } from './Strip';

export function OfflineBanner(): ReactElement | null {
  const t = useT();
  const online = useOnline();
  const worksOffline = useWorksOffline();
  const count = useQueue().waiting.length;
  if (online) return null;
  const message =
    count > 0
      ? t('sync.offlineWaiting', { count })
      : t(worksOffline ? 'sync.offlineKept' : 'sync.offline');
  return <Strip tone="warning" icon="cloud-offline-outline" message={message} />;
}
