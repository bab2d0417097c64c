import type { RecordSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { Badge, Card, IconTile, Row, Stack, Text } from '@/components/ui';
import { orderTypeIcons } from '@/constants/order-looks';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

interface RecordCardProps {
  record: RecordSummary;
  /** Leaves out the machine and its customer, on the machine's own screen. */
  brief?: boolean;
}

export function RecordCard({ record, brief }: RecordCardProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const resolved = record.outcome === 'resolved';
  return (
    <Card href={`/records/${record.id}`} gap="sm">
      <Row gap="md">
        <IconTile name={orderTypeIcons[record.type]} tone={resolved ? 'success' : 'warning'} />
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {dotted(t(`orderType.${record.type}`), !brief && record.serialNo)}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {brief ? record.engineerName : dotted(record.model, record.customerName)}
          </Text>
        </Stack>
        {!resolved && <Badge tone="warning" label={t('outcome.not_resolved')} />}
      </Row>
      <Text variant="small" numberOfLines={2}>
        {record.resolution}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="monoLabel" color="accent">
          {record.number}
        </Text>
        <Text variant="caption" color="muted">
          {formats.day(record.completedAt)}
        </Text>
      </Row>
    </Card>
  );
}
