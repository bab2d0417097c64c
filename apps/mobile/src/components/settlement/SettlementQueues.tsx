import type { ReactElement } from 'react';
import { LinesToDecide } from './LinesToDecide';
import { ReadyOrders, WaitingOrders } from './OrderQueues';
import { QueueFrame, useQueueFilters } from './QueueFrame';
import { StatementList } from './StatementList';

const lists = {
  decide: LinesToDecide,
  ready: ReadyOrders,
  waiting: WaitingOrders,
  statements: StatementList,
};

export function SettlementQueues(): ReactElement {
  const List = lists[useQueueFilters().tab];
  return (
    <QueueFrame>
      <List />
    </QueueFrame>
  );
}
