import { useState, type ReactElement } from 'react';
import { Button, Card, FactRow, Notice } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useLocalData } from '@/hooks/useLocalData';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useT } from '@/hooks/useT';
import { errorText } from '@/lib/api';
import { syncNow } from '@/lib/data-layer';

export function SyncStatusCard(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { syncedAt, failure, sendFailure } = useSyncStatus();
  const ordersKept = useLocalData((shelves) => shelves.orders.size);
  const [busy, setBusy] = useState(false);
  const problem = sendFailure ?? failure;
  const sync = (): void => {
    setBusy(true);
    void syncNow().finally(() => setBusy(false));
  };
  return (
    <Card>
      <FactRow
        label={t('sync.lastSync')}
        value={syncedAt ? formats.dateTime(syncedAt) : t('sync.state.never')}
      />
      <FactRow label={t('sync.ordersKept')} value={String(ordersKept)} />
      {Boolean(problem) && (
        <Notice tone="warning" title={errorText(problem, t)} message={t('sync.willRetry')} />
      )}
      <Button
        compact
        variant="outline"
        icon="sync"
        label={t('sync.now')}
        loading={busy}
        onPress={sync}
      />
    </Card>
  );
}
