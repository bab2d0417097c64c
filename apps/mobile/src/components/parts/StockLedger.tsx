import { stockRoutes, type StockMove } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Card, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { PagedRows } from '@/components/common/PagedRows';

function MoveCard({ move }: { move: StockMove }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { delta, workOrderId } = move;
  const title = [t(`stockReason.${move.reason}`), move.orderNumber, move.note].filter(Boolean);
  return (
    <Card padding="md" href={workOrderId ? `/orders/${workOrderId}?tab=parts` : undefined}>
      <Row gap="md">
        <Stack grow gap="none">
          <Text variant="label">{title.join(' · ')}</Text>
          <Text variant="caption" color="secondary">
            {formats.dateTime(move.at)} · {move.userName}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="plate" color={delta > 0 ? 'success' : 'warning'}>
            {delta > 0 ? `+${delta}` : `−${-delta}`}
          </Text>
          <Text variant="caption" color="secondary">
            {t('parts.stockAfter', { stock: move.stockAfter })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function StockLedger({ partId }: { partId: string }): ReactElement {
  const t = useT();
  return (
    <Stack gap="sm">
      <SectionHeading title={t('parts.ledger')} />
      <PagedRows
        list={useApiList(stockRoutes.moves, { query: { partId, limit: 20 } })}
        empty={t('parts.noMoves')}
        row={(move) => <MoveCard key={move.id} move={move} />}
      />
    </Stack>
  );
}
