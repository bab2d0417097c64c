import { customerRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { ACTIVE_VALUES, LIST_FILTERS, NameCell } from '@/components/master-data/ListParts';
import { MasterListScreen } from '@/components/master-data/MasterListScreen';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { oneOf, sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { CustomerFormSheet } from './CustomerFormSheet';

export function CustomerListScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [filters] = useUrlFilters(LIST_FILTERS);
  const sort = sortOf(['name', 'createdAt'], filters.sort) ?? 'name';
  const filter = { q: filters.q, active: oneOf(ACTIVE_VALUES, filters.active) };
  const list = useApiList(customerRoutes.list, { query: { ...filter, sort } });

  return (
    <MasterListScreen
      name="customers"
      icon="business-outline"
      {...{ list, filter, sort }}
      actions={<ImportExportActions kind="customers" />}
      adding={{ label: t('customers.add'), Form: CustomerFormSheet }}
      emptyHint={t('customers.emptyHint')}
      card={({ name, contactName, contactPhone }) => ({
        title: name,
        lines: [contactName, contactPhone],
      })}
      columns={[
        {
          title: t('field.name'),
          sort: 'name',
          flex: 2,
          cell: ({ name, active }) => <NameCell name={name} active={active} />,
        },
        { title: t('field.contactName'), cell: ({ contactName }) => contactName },
        { title: t('field.contactPhone'), cell: ({ contactPhone }) => contactPhone },
        { title: t('field.address'), flex: 2, minor: true, cell: ({ address }) => address },
        {
          title: t('customers.added'),
          sort: 'createdAt',
          minor: true,
          cell: ({ createdAt }) => formats.day(createdAt),
        },
      ]}
    />
  );
}
