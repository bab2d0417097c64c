import {
  customerRoutes,
  equipmentRoutes,
  orderRoutes,
  userRoutes,
  type Customer,
} from '@after-sales/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MachineFormSheet } from '@/components/equipment/MachineFormSheet';
import { InactiveBadge } from '@/components/master-data/InactiveBadge';
import { OrderRow } from '@/components/master-data/OrderRow';
import { PhoneFact } from '@/components/master-data/PhoneFact';
import { RecordActions } from '@/components/master-data/RecordActions';
import { RecordScreen } from '@/components/master-data/RecordScreen';
import { RELATED_ROWS, RelatedRows } from '@/components/master-data/RelatedRows';
import { TrainedOperators } from '@/components/reports/TrainedOperators';
import { PersonFormSheet } from '@/components/staff/PersonFormSheet';
import { Card, Columns, FactRow, MenuRow, SectionHeading, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { CustomerFormSheet } from './CustomerFormSheet';

export function CustomerScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen
      list="customers"
      query={useApiQuery(customerRoutes.get, { params: { id } })}
      heading={({ name }) => ({ title: name })}
      form={(customer, onClose) => <CustomerFormSheet customer={customer} onClose={onClose} />}
    >
      {(customer) => <CustomerDetail customer={customer} />}
    </RecordScreen>
  );
}

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState<'machine' | 'account'>();
  const close = (): void => setAdding(undefined);
  const own = { query: { customerId: customer.id, limit: RELATED_ROWS } };
  const filter = `customerId=${customer.id}`;
  return (
    <>
      <Columns minWidth={320} gap="xl">
        <Stack gap="lg">
          <SectionHeading title={t('master.details')} />
          <Card>
            <FactRow label={t('field.contactName')} value={customer.contactName} />
            <PhoneFact label={t('field.contactPhone')} phone={customer.contactPhone} />
            <FactRow label={t('field.address')} value={customer.address} />
          </Card>
          <RelatedRows
            title={t('equipment.title')}
            query={useApiQuery(equipmentRoutes.list, own)}
            empty={t('customers.noMachines')}
            add={
              customer.active && { label: t('equipment.add'), onPress: () => setAdding('machine') }
            }
            all={`/equipment?${filter}`}
            row={({ id, serialNo, model, active }) => (
              <MenuRow
                href={`/equipment/${id}`}
                title={serialNo}
                hint={model}
                trailing={active ? undefined : <InactiveBadge />}
              />
            )}
          />
          <TrainedOperators customerId={customer.id} />
        </Stack>
        <Stack gap="lg">
          <RelatedRows
            title={t('master.latestOrders')}
            query={useApiQuery(orderRoutes.list, own)}
            empty={t('master.noOrders')}
            add={customer.active && { label: t('master.newOrder'), href: `/orders/new?${filter}` }}
            all={`/orders?${filter}`}
            row={(order) => <OrderRow order={order} />}
          />
          <RelatedRows
            title={t('customers.accounts')}
            query={useApiQuery(userRoutes.list, own)}
            empty={t('customers.noAccounts')}
            add={
              customer.active && {
                label: t('customers.addAccount'),
                onPress: () => setAdding('account'),
              }
            }
            all={`/staff?role=customer&${filter}`}
            row={({ id, name, email, active }) => (
              <MenuRow
                href={`/staff/${id}`}
                title={name}
                hint={email}
                trailing={active ? undefined : <InactiveBadge />}
              />
            )}
          />
        </Stack>
      </Columns>
      <RecordActions
        routes={customerRoutes}
        list="customers"
        record={customer}
        name={customer.name}
      />
      {adding === 'machine' && (
        <MachineFormSheet
          onSaved={({ id }) => router.push(`/equipment/${id}`)}
          customer={customer}
          onClose={close}
        />
      )}
      {adding === 'account' && (
        <PersonFormSheet
          onSaved={({ id }) => router.push(`/staff/${id}`)}
          customer={customer}
          onClose={close}
        />
      )}
    </>
  );
}
