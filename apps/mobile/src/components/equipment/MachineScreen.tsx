import { equipmentRoutes, orderRoutes, type Equipment } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { OrderRow } from '@/components/master-data/OrderRow';
import { RecordActions } from '@/components/master-data/RecordActions';
import { RecordScreen } from '@/components/master-data/RecordScreen';
import { RelatedRows } from '@/components/master-data/RelatedRows';
import { MachineStory } from '@/components/records/MachineStory';
import { Columns, SectionHeading, Stack } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import { openOrdersOf } from '@/lib/offline/fetched-ahead';
import { MachineFacts } from './MachineFacts';
import { MachineFormSheet } from './MachineFormSheet';
import { QrCard } from './QrCard';

export function MachineScreen({ id }: { id: string }): ReactElement {
  const t = useT();
  const edits = useCan()('equipment.edit');
  const query = useOfflineQuery(equipmentRoutes.get, { params: { id } });
  return (
    <RecordScreen
      list="equipment"
      query={query}
      heading={({ serialNo, model }) => ({ title: serialNo, subtitle: model })}
      form={
        edits && ((machine, onClose) => <MachineFormSheet machine={machine} onClose={onClose} />)
      }
    >
      {(machine) => (
        <>
          <Columns minWidth={320} gap="xl">
            <Stack gap="lg">
              <SectionHeading title={t('master.details')} />
              <MachineFacts machine={machine} />
              <OpenOrders machine={machine} />
            </Stack>
            <Stack gap="lg">
              <SectionHeading title={t('label.code')} />
              <QrCard machine={machine} />
            </Stack>
          </Columns>
          <MachineStory machine={machine} />
          {edits && (
            <RecordActions
              routes={equipmentRoutes}
              list="equipment"
              record={machine}
              name={machine.serialNo}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}

function OpenOrders({ machine }: { machine: Equipment }): ReactElement {
  const t = useT();
  const creates = useCan()('order.manage') && machine.active;
  return (
    <RelatedRows
      title={t('master.openOrders')}
      query={useOfflineQuery(orderRoutes.list, openOrdersOf(machine.id))}
      empty={t('master.noOpenOrders')}
      add={
        creates && { label: t('master.newOrder'), href: `/orders/new?equipmentId=${machine.id}` }
      }
      all={`/orders?equipmentId=${machine.id}`}
      row={(order) => <OrderRow order={order} />}
    />
  );
}
