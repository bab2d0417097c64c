import { equipmentRoutes } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { useCustomerFilter } from '@/components/customers/useCustomerFilter';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { ACTIVE_VALUES, LIST_FILTERS, NameCell } from '@/components/master-data/ListParts';
import { MasterListScreen } from '@/components/master-data/MasterListScreen';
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

  return (
    <>
      <MasterListScreen
        name="equipment"
        icon="hardware-chip-outline"
        {...{ list, filter, sort }}
        actions={
          edits && (
            <>
              <ImportExportActions kind="equipment" />
              {filter.active !== 'false' && (
                <HeaderAction
                  icon="qr-code-outline"
                  label={t('label.title')}
                  onPress={() => setPrinting(true)}
                />
              )}
            </>
          )
        }
        adding={edits && { label: t('equipment.add'), Form: MachineFormSheet }}
        emptyHint={t(edits ? 'equipment.emptyHint' : 'equipment.emptyReadOnly')}
        filters={useCustomerFilter(customerId, () => setFilters({ customerId: '' }))}
        card={({ serialNo, model, customerName }) => ({
          title: serialNo,
          lines: [model, customerName],
        })}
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
      />
      {printing && <LabelSheet filter={{ ...filter, sort }} onClose={() => setPrinting(false)} />}
    </>
  );
}
