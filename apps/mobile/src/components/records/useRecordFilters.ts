import {
  calendarDate,
  customerRoutes,
  equipmentRoutes,
  id,
  orderTypes,
} from '@after-sales/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { oneOf, sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { useCan } from '@/hooks/useCan';

/** The archive's filters from the address, without any that a mistyped link got wrong. */
export function useRecordFilters() {
  const can = useCan();
  const [given, set] = useUrlFilters([
    'q',
    'type',
    'equipmentId',
    'customerId',
    'from',
    'to',
    'sort',
  ]);
  const query = {
    q: given.q,
    type: oneOf(orderTypes, given.type),
    equipmentId: id.safeParse(given.equipmentId).data,
    customerId: id.safeParse(given.customerId).data,
    from: calendarDate.safeParse(given.from).data,
    to: calendarDate.safeParse(given.to).data,
    sort: sortOf(['completedAt'], given.sort),
  };
  const { equipmentId = '', customerId = '' } = query;
  const machine = useApiQuery(
    equipmentRoutes.get,
    { params: { id: equipmentId } },
    { enabled: equipmentId !== '' }
  );
  const customer = useApiQuery(
    customerRoutes.get,
    { params: { id: customerId } },
    { enabled: customerId !== '' && can('customer.read') }
  );
  return { query, set, serialNo: machine.data?.serialNo, customerName: customer.data?.name };
}

export type RecordFilters = ReturnType<typeof useRecordFilters>;
