import { calendarDate, equipmentRoutes, id, orderRoutes, orderTypes } from '@after-sales/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { NoData } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { lenient } from '../order-options';
import { subjectOf } from './MachineStep';
import { OrderWizard } from './OrderWizard';

/** What a link, from an alert or a machine, can fill in. */
const linkSchema = z.object({
  equipmentId: lenient(id),
  customerId: lenient(id),
  alertId: lenient(id),
  followUpOfId: lenient(id),
  type: lenient(z.enum(orderTypes)),
  dueDate: lenient(calendarDate),
  description: lenient(z.string()),
});

export function NewOrderScreen(): ReactElement {
  const t = useT();
  const given = linkSchema.parse(useLocalSearchParams());
  const { equipmentId = '', followUpOfId = '' } = given;
  const machine = useApiQuery(
    equipmentRoutes.get,
    { params: { id: equipmentId } },
    { enabled: equipmentId !== '' }
  );
  const earlier = useApiQuery(
    orderRoutes.get,
    { params: { id: followUpOfId } },
    { enabled: followUpOfId !== '' }
  );
  const awaited = [machine, earlier].find((query) => query.isEnabled && !query.data);
  if (awaited) {
    return (
      <Screen width="narrow" back="/orders" title={t('orders.new')}>
        <NoData query={awaited} />
      </Screen>
    );
  }
  const order = earlier.data;
  const subject = machine.data
    ? subjectOf(machine.data)
    : order && {
        customerId: order.customerId,
        customerName: order.customerName,
        machine: order.equipment,
      };
  return <OrderWizard given={given} givenSubject={subject} />;
}
