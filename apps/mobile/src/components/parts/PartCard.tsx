import type { Part } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { InactiveBadge } from '@/components/master-data/InactiveBadge';
import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

export function StockBadge({ part }: { part: Part }): ReactElement | null {
  const t = useT();
  if (!part.active) return <InactiveBadge />;
  if (part.stock === 0) return <Badge tone="error" label={t('parts.out')} />;
  return part.low ? <Badge tone="warning" label={t('parts.low')} /> : null;
}

export function PartCard({ part }: { part: Part }): ReactElement {
  const formats = useFormats();
  return (
    <Card href={`/parts/${part.id}`} padding="md">
      <Row gap="md">
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {part.name}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {part.code} · {formats.money(part.unitPrice)}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <Text variant="mono">
            {part.stock} {part.unit}
          </Text>
          <Row>
            <StockBadge part={part} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
