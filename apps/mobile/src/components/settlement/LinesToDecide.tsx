import { costLineRoutes, type CostLine } from '@after-sales/contract';
import { costLineTitle } from '@after-sales/locales';
import { sumOf } from '@after-sales/rules';
import { useState, type ReactElement } from 'react';
import { Footer } from '@/components/common/Screen';
import { DecisionButtons, RejectSheet, useApproval } from '@/components/costs/Decisions';
import { LineFacts, PayerBadge } from '@/components/costs/LineFacts';
import { DataList } from '@/components/lists';
import { Button, Card, InlineError, Row } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { OrderLink } from './OrderLink';
import { QueueHeader, useQueueFilters } from './QueueFrame';
import { Checkbox, SelectionBar, useSelection } from './Selection';

export function LinesToDecide(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { query, filtered, setFilters } = useQueueFilters();
  const list = useApiList(costLineRoutes.list, { query: { ...query, status: 'pending' } });
  const selection = useSelection(list.items, ({ id, revision }) => `${id} ${revision}`);
  const approval = useApproval();
  const [rejecting, setRejecting] = useState<CostLine>();
  const { chosen } = selection;

  const checkbox = (line: CostLine): ReactElement => (
    <Checkbox
      label={t('settlement.select', { name: `${line.orderNumber} ${costLineTitle(line, t)}` })}
      checked={selection.has(line)}
      onPress={() => selection.toggle(line)}
    />
  );
  const order = (line: CostLine): ReactElement => (
    <OrderLink id={line.workOrderId} number={line.orderNumber} customerName={line.customerName} />
  );
  const decision = (line: CostLine): ReactElement => (
    <DecisionButtons
      line={line}
      busy={approval.isPending}
      onApprove={() => approval.mutate([line])}
      onReject={() => setRejecting(line)}
    />
  );

  return (
    <>
      <DataList
        list={list}
        header={<QueueHeader />}
        filtered={filtered}
        card={(line) => (
          <Card gap="sm" padding="md">
            <Row gap="none">
              {checkbox(line)}
              {order(line)}
            </Row>
            <LineFacts line={line} />
            <Row justify="space-between">
              <PayerBadge payer={line.payer} />
              {decision(line)}
            </Row>
          </Card>
        )}
        columns={[
          { title: '', width: sizes.target, cell: checkbox },
          { title: t('field.order'), flex: 2, cell: order },
          {
            title: t('cost.item'),
            flex: 4,
            cell: (line) => <LineFacts line={line} inTable />,
          },
          {
            title: t('cost.payer'),
            width: 96,
            minor: true,
            cell: ({ payer }) => <PayerBadge payer={payer} />,
          },
          {
            title: t('cost.amount'),
            width: 120,
            mono: true,
            right: true,
            cell: ({ amount }) => formats.money(amount),
          },
          { title: t('settlement.decision'), width: 104, right: true, cell: decision },
        ]}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('settlement.empty.decide'),
          hint: t('settlement.empty.decideHint'),
          action: { label: t('settlement.seeReady'), onPress: () => setFilters({ tab: 'ready' }) },
        }}
      />
      {list.items.length > 0 && (
        <Footer>
          <InlineError error={approval.error} />
          <SelectionBar selection={selection} amount={sumOf(chosen)}>
            <Button
              compact
              label={
                chosen.length > 0
                  ? t('costs.approveCount', { count: chosen.length })
                  : t('costs.approve')
              }
              disabled={chosen.length === 0}
              loading={approval.isPending}
              onPress={() => approval.mutate(chosen)}
            />
          </SelectionBar>
        </Footer>
      )}
      {rejecting && <RejectSheet line={rejecting} onClose={() => setRejecting(undefined)} />}
    </>
  );
}
