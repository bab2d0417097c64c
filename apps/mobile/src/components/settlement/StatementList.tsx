import { settlementRoutes } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { DataList } from '@/components/lists';
import { Card, FactRow, Row, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { costsHref } from './OrderLink';
import { QueueHeader, useQueueFilters } from './QueueFrame';

export function StatementList(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { query, filtered, setFilters } = useQueueFilters();
  const list = useApiList(settlementRoutes.statements, { query });
  const amount = { width: 124, mono: true, right: true };
  return (
    <DataList
      list={list}
      header={<QueueHeader />}
      filtered={filtered}
      href={({ workOrderId }) => costsHref(workOrderId)}
      card={(statement) => (
        <Card gap="xs" padding="md" href={costsHref(statement.workOrderId)}>
          <Row wrap justify="space-between">
            <Text variant="plate">{statement.number}</Text>
            <Text variant="mono">{formats.money(statement.total)}</Text>
          </Row>
          <Text variant="small" color="secondary">
            {dotted(statement.customerName, statement.orderNumber, formats.day(statement.issuedAt))}
          </Text>
          <FactRow
            mono
            label={t('cost.customerPays')}
            value={formats.money(statement.customerPays)}
          />
        </Card>
      )}
      columns={[
        { title: t('statement.title'), width: 140, mono: true, cell: ({ number }) => number },
        {
          title: t('field.date'),
          width: 100,
          minor: true,
          cell: ({ issuedAt }) => formats.day(issuedAt),
        },
        {
          title: t('field.order'),
          width: 140,
          mono: true,
          minor: true,
          cell: ({ orderNumber }) => orderNumber,
        },
        { title: t('field.customer'), cell: ({ customerName }) => customerName },
        {
          ...amount,
          title: t('cost.customerPays'),
          cell: ({ customerPays }) => formats.money(customerPays),
        },
        {
          ...amount,
          title: t('cost.total'),
          minor: true,
          cell: ({ total }) => formats.money(total),
        },
      ]}
      empty={{
        icon: 'document-text-outline',
        title: t('settlement.empty.statements'),
        hint: t('settlement.empty.statementsHint'),
        action: { label: t('settlement.seeReady'), onPress: () => setFilters({ tab: 'ready' }) },
      }}
    />
  );
}
