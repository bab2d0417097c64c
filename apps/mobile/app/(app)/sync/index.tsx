import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { QueueList } from '@/components/sync/QueueList';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { useT } from '@/hooks/useT';
import { syncNow } from '@/lib/data-layer';

export default function SyncScreen(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('sync.title')} back="/" width="narrow" onRefresh={syncNow}>
      <SyncStatusCard />
      <QueueList />
    </Screen>
  );
}
