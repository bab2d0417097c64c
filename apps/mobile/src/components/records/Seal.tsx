import { recordRoutes, type ServiceRecord } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, InlineError, Notice, SectionHeading, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

export function Seal({ record }: { record: ServiceRecord }): ReactElement {
  const t = useT();
  const verify = useMutation({
    mutationFn: () => api(recordRoutes.verify, { params: { workOrderId: record.id } }),
  });
  const result = verify.data;
  return (
    <>
      <SectionHeading title={t('record.seal')} />
      <Card>
        <Text variant="small" color="secondary">
          {t('record.sealHint')}
        </Text>
        <Text variant="mono" selectable>
          {record.contentHash}
        </Text>
        {result?.intact && <Notice tone="success" message={t('record.intact')} />}
        {result?.intact === false && (
          <Notice
            tone="error"
            title={
              result.snapshotIntact
                ? t('record.damagedFiles', { count: result.damagedFiles })
                : t('record.altered')
            }
            message={t('record.restoreHint')}
          />
        )}
        <InlineError error={verify.error} />
        <Button
          compact
          variant="outline"
          icon="shield-checkmark-outline"
          label={t('record.verify')}
          loading={verify.isPending}
          onPress={() => verify.mutate()}
        />
      </Card>
    </>
  );
}
