import { roles, userRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { useCustomerFilter } from '@/components/customers/useCustomerFilter';
import { ACTIVE_VALUES, LIST_FILTERS, NameCell } from '@/components/master-data/ListParts';
import { MasterListScreen } from '@/components/master-data/MasterListScreen';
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

  return (
    <MasterListScreen
      name="staff"
      icon="person-outline"
      {...{ list, filter, sort }}
      adding={{ label, Form: PersonFormSheet }}
      chips={roles.map((role) => (
        <Chip
          key={role}
          tone="info"
          label={t(`role.${role}`)}
          selected={filter.role === role}
          onPress={() => setFilters({ role: filter.role === role ? '' : role })}
        />
      ))}
      filters={useCustomerFilter(customerId, () => setFilters({ customerId: '' }))}
      card={({ name, role, customerName, email }) => ({
        title: name,
        lines: [t(`role.${role}`), customerName ?? email],
      })}
      columns={[
        {
          title: t('staff.name'),
          sort: 'name',
          flex: 1.5,
          cell: ({ name, active }) => <NameCell name={name} active={active} />,
        },
        { title: t('staff.role'), sort: 'role', cell: ({ role }) => t(`role.${role}`) },
        { title: t('field.email'), sort: 'email', flex: 2, cell: ({ email }) => email },
        { title: t('field.phone'), flex: 1.2, minor: true, cell: ({ phone }) => phone },
        {
          title: t('field.customer'),
          minor: true,
          flex: 1.5,
          cell: ({ customerName }) => customerName,
        },
      ]}
    />
  );
}
