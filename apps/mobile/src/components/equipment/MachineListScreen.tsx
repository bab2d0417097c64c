import { equipmentRoutes } from '@after-sales/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Screen } from '@/components/common/Screen';
import { useCustomerFilter } from '@/components/customers/useCustomerFilter';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { DataList } from '@/components/lists';
import {
  ACTIVE_VALUES,
  LIST_FILTERS,
  ListFilters,
  NameCell,
  RecordCard,
} from '@/components/master-data/ListParts';
import { Row } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { oneOf, sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { LabelSheet } from './LabelSheet';
import { MachineFormSheet } from './MachineFormSheet';

export function MachineListScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const edits = useCan()('equipment.edit');
  const [printing, setPrinting] = useState(false);
  const [filters, setFilters] = useUrlFilters([...LIST_FILTERS, 'customerId']);
  const { q, customerId } = filters;
  const sort =
    sortOf(['serialNo', 'model', 'customerName', 'warrantyEnd'], filters.sort) ?? 'serialNo';
  const filter = { q, customerId, active: oneOf(ACTIVE_VALUES, filters.active) };
  const list = useApiList(equipmentRoutes.list, { query: { ...filter, sort } });
  const add = {
    icon: 'add',
    label: t('equipment.add'),
    onPress: () => setFilters({ add: '1' }),
  } as const;

  return (
    <Screen
      title={t('equipment.title')}
      scroll={false}
      actions={
        edits && (
          <Row gap="xs">
            <ImportExportActions kind="equipment" />
            <HeaderAction
              icon="qr-code-outline"
              label={t('label.title')}
              onPress={() => setPrinting(true)}
            />
            <HeaderAction primary {...add} />
          </Row>
        )
      }
    >
      <DataList
        list={list}
        header={<ListFilters list="equipment" filters={filters} onChange={setFilters} />}
        filters={useCustomerFilter(customerId, () => setFilters({ customerId: '' }))}
        filtered={Object.values(filter).some(Boolean)}
        card={({ id, serialNo, model, customerName, active }) => (
          <RecordCard
            href={`/equipment/${id}`}
            icon="hardware-chip-outline"
            title={serialNo}
            lines={[model, customerName]}
            active={active}
          />
        )}
        columns={[
          {
            title: t('field.serialNo'),
            sort: 'serialNo',
            flex: 1.5,
            cell: ({ serialNo, active }) => <NameCell name={serialNo} active={active} />,
          },
          { title: t('field.model'), sort: 'model', cell: ({ model }) => model },
          {
            title: t('field.customer'),
            sort: 'customerName',
            flex: 2,
            cell: ({ customerName }) => customerName,
          },
          { title: t('import.field.location'), minor: true, cell: ({ location }) => location },
          {
            title: t('import.field.warrantyEnd'),
            sort: 'warrantyEnd',
            cell: ({ warrantyEnd }) => warrantyEnd && formats.date(warrantyEnd),
          },
        ]}
        href={({ id }) => `/equipment/${id}`}
        sorting={{ value: sort, onChange: (next) => setFilters({ sort: next }) }}
        empty={{
          icon: 'hardware-chip-outline',
          title: t('equipment.empty'),
          hint: t(edits ? 'equipment.emptyHint' : 'equipment.emptyReadOnly'),
          action: edits && add,
        }}
      />
      {printing && <LabelSheet filter={{ ...filter, sort }} onClose={() => setPrinting(false)} />}
      {edits && filters.add !== undefined && (
        <MachineFormSheet
          onClose={() => setFilters({ add: '' })}
          onSaved={({ id }) => router.push(`/equipment/${id}`)}
        />
      )}
    </Screen>
  );
}
