import { roles, userRoutes } from '@after-sales/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Screen } from '@/components/common/Screen';
import { useCustomerFilter } from '@/components/customers/useCustomerFilter';
import { DataList } from '@/components/lists';
import {
  ACTIVE_VALUES,
  LIST_FILTERS,
  ListFilters,
  NameCell,
  RecordCard,
} from '@/components/master-data/ListParts';
import { Chip } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { oneOf, sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { PersonFormSheet } from './PersonFormSheet';

export function StaffListScreen(): ReactElement {
  const t = useT();
  const administers = useCan()('user.administer');
  const [filters, setFilters] = useUrlFilters([...LIST_FILTERS, 'role', 'customerId']);
  const { q, customerId } = filters;
  const sort = sortOf(['name', 'email', 'role'], filters.sort) ?? 'name';
  const filter = {
    q,
    customerId,
    role: oneOf(roles, filters.role),
    active: oneOf(ACTIVE_VALUES, filters.active),
  };
  const list = useApiList(userRoutes.list, { query: { ...filter, sort } });
  const label = t(administers ? 'staff.add' : 'customers.addAccount');
  const add = { icon: 'add', label, onPress: () => setFilters({ add: '1' }) } as const;

  return (
    <Screen title={t('staff.title')} scroll={false} actions={<HeaderAction primary {...add} />}>
      <DataList
        list={list}
        header={
          <ListFilters list="staff" filters={filters} onChange={setFilters}>
            {roles.map((role) => (
              <Chip
                key={role}
                tone="info"
                label={t(`role.${role}`)}
                selected={filter.role === role}
                onPress={() => setFilters({ role: filter.role === role ? '' : role })}
              />
            ))}
          </ListFilters>
        }
        filters={useCustomerFilter(customerId, () => setFilters({ customerId: '' }))}
        filtered={Object.values(filter).some(Boolean)}
        card={({ id, name, role, customerName, email, active }) => (
          <RecordCard
            href={`/staff/${id}`}
            icon="person-outline"
            title={name}
            lines={[t(`role.${role}`), customerName ?? email]}
            active={active}
          />
        )}
        columns={[
          {
            title: t('staff.name'),
            sort: 'name',
            flex: 1.5,
            cell: ({ name, active }) => <NameCell name={name} active={active} />,
          },
          { title: t('staff.role'), sort: 'role', cell: ({ role }) => t(`role.${role}`) },
          { title: t('field.email'), sort: 'email', flex: 2, cell: ({ email }) => email },
          { title: t('field.phone'), minor: true, cell: ({ phone }) => phone },
          {
            title: t('field.customer'),
            minor: true,
            flex: 1.5,
            cell: ({ customerName }) => customerName,
          },
        ]}
        href={({ id }) => `/staff/${id}`}
        sorting={{ value: sort, onChange: (next) => setFilters({ sort: next }) }}
        empty={{ icon: 'people-outline', title: t('staff.empty'), action: add }}
      />
      {filters.add !== undefined && (
        <PersonFormSheet
          onClose={() => setFilters({ add: '' })}
          onSaved={({ id }) => router.push(`/staff/${id}`)}
        />
      )}
    </Screen>
  );
}
