import { recordRoutes } from '@after-sales/contract';
import { dotted, recordTitle } from '@after-sales/locales';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import { ExportSheet } from './ExportSheet';
import { RecordBody } from './RecordBody';

export function ServiceRecordScreen({ id }: { id: string }): ReactElement {
  const t = useT();
  const isDesk = useIsDesk();
  const [exporting, setExporting] = useState(false);
  const query = useOfflineQuery(recordRoutes.get, { params: { workOrderId: id } });
  const record = query.data;
  const exportButton = record && (
    <Button
      compact={isDesk}
      icon="document-text-outline"
      label={t('record.export')}
      onPress={() => setExporting(true)}
    />
  );
  return (
    <Screen
      back="/records"
      eyebrow={record?.number}
      title={record ? recordTitle(record, t) : t('record.one')}
      subtitle={dotted(record?.serialNo, record?.customerName) || undefined}
      actions={isDesk && exportButton}
      footer={!isDesk && exportButton}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(loaded) => <RecordBody record={loaded} />}</QueryState>
      {exporting && record && <ExportSheet record={record} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
