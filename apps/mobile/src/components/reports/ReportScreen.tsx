import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { goBack } from '@/components/common/ScreenHeader';
import type { OrderProps } from '@/components/orders/order.utils';
import { Button } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { ReportForm } from './form/ReportForm';
import { ReportView } from './ReportView';
import { useMayFillReport, useReport } from './useReport';

export function ReportScreen({ order }: OrderProps): ReactElement {
  const t = useT();
  const mayFill = useMayFillReport(order);
  const back = `/orders/${order.id}?tab=report` as const;
  return (
    <Screen
      width="narrow"
      back={back}
      eyebrow={order.number}
      title={t('taskReport.title')}
      subtitle={order.serialNo ? `${order.model} · ${order.serialNo}` : order.customerName}
      footer={mayFill && <Button label={t('common.done')} onPress={() => goBack(back)} />}
    >
      <QueryState query={useReport(order)}>
        {(kit) => (mayFill ? <ReportForm order={order} kit={kit} /> : <ReportView filled={kit} />)}
      </QueryState>
    </Screen>
  );
}
