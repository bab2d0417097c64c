import { customerRoutes, equipmentRoutes, urgencies, userRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { ChoiceInput, PickerInput } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useT } from '@/hooks/useT';
import { customerSource, typeOptions } from '../order-options';
import type { OrderFilters } from './useOrderList';

type FilterNames = Record<
  'type' | 'urgency' | 'customerId' | 'assigneeId' | 'equipmentId',
  string | undefined
>;

/** Engineers cannot read the customer list, so they choose among those of their own orders. */
function useMyCustomers(): Map<string, string> {
  return new Map(useMyOrders().items.map((order) => [order.customerId, order.customerName]));
}

/** What each filter in force is called. The address holds only ids. */
export function useFilterNames({
  type,
  urgency,
  customerId,
  assigneeId,
  equipmentId,
}: OrderFilters): FilterNames {
  const t = useT();
  const byId = (id = '') => [{ params: { id } }, { enabled: id !== '' }] as const;
  const myCustomer = useMyCustomers().get(customerId ?? '');
  const customer = useApiQuery(customerRoutes.get, ...byId(myCustomer ? '' : customerId)).data;
  const engineer = useApiQuery(userRoutes.get, ...byId(assigneeId)).data;
  const machine = useApiQuery(equipmentRoutes.get, ...byId(equipmentId)).data;
  return {
    type: type && t(`orderType.${type}`),
    urgency: urgency && `${t('field.urgency')}: ${t(`urgency.${urgency}`)}`,
    customerId: customerId && (myCustomer ?? customer?.name ?? t('field.customer')),
    assigneeId: assigneeId && (engineer?.name ?? t('field.engineer')),
    equipmentId: equipmentId && (machine?.serialNo ?? t('field.machine')),
  };
}

interface FilterSheetProps {
  filters: OrderFilters;
  names: FilterNames;
  onChange: (changes: Partial<Record<keyof OrderFilters, string>>) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, names, onChange, onClose }: FilterSheetProps): ReactElement {
  const t = useT();
  const can = useCan();
  const myCustomers = useMyCustomers();
  const any = { value: '', label: t('common.all') };
  return (
    <Sheet
      title={t('orders.filters')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChoiceInput
        label={t('field.type')}
        options={[any, ...typeOptions(t)]}
        value={filters.type ?? ''}
        onChange={(type) => onChange({ type })}
      />
      <ChoiceInput
        label={t('field.urgency')}
        options={[any, ...urgencies.map((value) => ({ value, label: t(`urgency.${value}`) }))]}
        value={filters.urgency ?? ''}
        onChange={(urgency) => onChange({ urgency })}
      />
      {can('customer.read') && (
        <PickerInput
          optional
          {...customerSource}
          label={t('field.customer')}
          value={filters.customerId}
          valueLabel={names.customerId}
          onChange={(customerId) => onChange({ customerId })}
        />
      )}
      {myCustomers.size > 1 && (
        <ChoiceInput
          label={t('field.customer')}
          options={[any, ...[...myCustomers].map(([value, label]) => ({ value, label }))]}
          value={filters.customerId ?? ''}
          onChange={(customerId) => onChange({ customerId })}
        />
      )}
      {can('user.read') && (
        <PickerInput
          optional
          route={userRoutes.list}
          query={{ role: 'engineer' }}
          describe={({ name }) => ({ title: name })}
          label={t('field.engineer')}
          value={filters.assigneeId}
          valueLabel={names.assigneeId}
          onChange={(assigneeId) => onChange({ assigneeId })}
        />
      )}
    </Sheet>
  );
}
