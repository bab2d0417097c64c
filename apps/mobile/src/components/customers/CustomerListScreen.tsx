import { customerRoutes } from '@after-sales/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Screen } from '@/components/common/Screen';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { DataList } from '@/components/lists';
import {
  ACTIVE_VALUES,
  LIST_FILTERS,
  ListFilters,
  NameCell,
  RecordCard,
} from '@/components/master-data/ListParts';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { oneOf, sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { CustomerFormSheet } from './CustomerFormSheet';

export function CustomerListScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [filters, setFilters] = useUrlFilters(LIST_FILTERS);
  const sort = sortOf(['name', 'createdAt'], filters.sort) ?? 'name';
  const filter = { q: filters.q, active: oneOf(ACTIVE_VALUES, filters.active) };
  const list = useApiList(customerRoutes.list, { query: { ...filter, sort } });
  const add = {
    icon: 'add',
    label: t('customers.add'),
    onPress: () => setFilters({ add: '1' }),
  } as const;

  return (
    <Screen
      title={t('customers.title')}
      scroll={false}
      actions={
        <>
          <ImportExportActions kind="customers" />
          <HeaderAction primary {...add} />
        </>
      }
    >
      <DataList
        list={list}
        header={<ListFilters list="customers" filters={filters} onChange={setFilters} />}
        filtered={Object.values(filter).some(Boolean)}
        card={({ id, name, contactName, contactPhone, active }) => (
          <RecordCard
            href={`/customers/${id}`}
            icon="business-outline"
            title={name}
            lines={[contactName, contactPhone]}
            active={active}
          />
        )}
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
        href={({ id }) => `/customers/${id}`}
        sorting={{ value: sort, onChange: (next) => setFilters({ sort: next }) }}
        empty={{
          icon: 'business-outline',
          title: t('customers.empty'),
          hint: t('customers.emptyHint'),
          action: add,
        }}
      />
      {filters.add !== undefined && (
        <CustomerFormSheet
          onClose={() => setFilters({ add: '' })}
          onSaved={({ id }) => router.push(`/customers/${id}`)}
        />
      )}
    </Screen>
  );
}
