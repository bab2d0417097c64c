import { partRoutes, type Part } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { RecordActions } from '@/components/master-data/RecordActions';
import { RecordScreen } from '@/components/master-data/RecordScreen';
import { Button, Card, Columns, FactRow, Row, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { OpenRequests } from './OpenRequests';
import { StockBadge } from './PartCard';
import { PartFormSheet } from './PartFormSheet';
import { RequestFormSheet } from './RequestFormSheet';
import { StockLedger } from './StockLedger';
import { StockMoveSheet, type MoveReason } from './StockMoveSheet';
import { useKeptParts } from './useKeptParts';

function PartDetail({ part }: { part: Part }): ReactElement {
  const t = useT();
  const can = useCan();
  const formats = useFormats();
  const [sheet, setSheet] = useState<MoveReason | 'request'>();
  const close = (): void => setSheet(undefined);
  const editable = can('part.edit');

  return (
    <>
      <Columns minWidth={380} gap="xl">
        <Stack>
          <Card>
            <Text variant="strong">{part.name}</Text>
            <Row wrap>
              <Text variant="display">{part.stock}</Text>
              <Text grow color="secondary">
                {t('parts.unitsInStock', { unit: part.unit })}
              </Text>
              <StockBadge part={part} />
            </Row>
            <FactRow mono label={t('parts.unitPrice')} value={formats.money(part.unitPrice)} />
            <FactRow mono label={t('parts.minStock')} value={`${part.minStock} ${part.unit}`} />
            <FactRow label={t('parts.category')} value={part.categoryName} />
          </Card>
          <Columns minWidth={136} gap="sm">
            {editable && (
              <Button compact label={t('parts.receive')} onPress={() => setSheet('receive')} />
            )}
            {editable && (
              <Button
                compact
                variant="outline"
                label={t('parts.adjust')}
                onPress={() => setSheet('adjust')}
              />
            )}
            {part.active && (
              <Button
                compact
                variant={editable ? 'outline' : 'primary'}
                label={t('parts.add.request')}
                onPress={() => setSheet('request')}
              />
            )}
          </Columns>
          <OpenRequests partId={part.id} limit={5} />
        </Stack>
        {can('stock.read') && <StockLedger partId={part.id} />}
      </Columns>
      {editable && (
        <RecordActions routes={partRoutes} list="parts" record={part} name={part.code} />
      )}
      {sheet === 'request' ? (
        <RequestFormSheet part={part} onClose={close} />
      ) : (
        sheet && <StockMoveSheet part={part} reason={sheet} onClose={close} />
      )}
    </>
  );
}

export function PartScreen({ id }: { id: string }): ReactElement {
  const query = useApiQuery(partRoutes.get, { params: { id } });
  const kept = useKeptParts()?.find((part) => part.id === id);
  return (
    <RecordScreen
      list="parts"
      query={{ ...query, data: query.data ?? kept }}
      heading={({ code }) => ({ title: code })}
      form={
        useCan()('part.edit') &&
        ((part, onClose) => <PartFormSheet part={part} onClose={onClose} />)
      }
    >
      {(part) => <PartDetail part={part} />}
    </RecordScreen>
  );
}
