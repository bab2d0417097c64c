import { openStatuses, orderRoutes, userRoutes, type User } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { OrderRow } from '@/components/master-data/OrderRow';
import { PhoneFact } from '@/components/master-data/PhoneFact';
import { RecordActions } from '@/components/master-data/RecordActions';
import { RecordScreen } from '@/components/master-data/RecordScreen';
import { RelatedRows } from '@/components/master-data/RelatedRows';
import { Card, Columns, FactRow, Notice, SectionHeading, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { PersonFormSheet } from './PersonFormSheet';
import { SignInCodeCard } from './SignInCodeCard';

export function PersonScreen({ id }: { id: string }): ReactElement {
  const t = useT();
  const administers = useCan()('user.administer');
  const query = useApiQuery(userRoutes.get, { params: { id } });
  const edits = administers || query.data?.role === 'customer';
  return (
    <RecordScreen
      list="staff"
      query={query}
      heading={({ name, role }) => ({ title: name, subtitle: t(`role.${role}`) })}
      form={edits && ((person, onClose) => <PersonFormSheet person={person} onClose={onClose} />)}
    >
      {(person) => (
        <>
          <Columns minWidth={320} gap="xl">
            <Stack gap="lg">
              <SectionHeading title={t('master.details')} />
              <Card>
                <FactRow label={t('field.email')} value={person.email} />
                <PhoneFact label={t('field.phone')} phone={person.phone} />
                {person.customerId !== null && (
                  <FactRow
                    label={t('field.customer')}
                    value={person.customerName}
                    href={`/customers/${person.customerId}`}
                  />
                )}
              </Card>
            </Stack>
            {administers && person.active && (
              <Stack gap="lg">
                <SectionHeading title={t('staff.code')} />
                <SignInCodeCard key={person.id} person={person} />
              </Stack>
            )}
          </Columns>
          <AssignedOrders person={person} />
          {edits && (
            <RecordActions routes={userRoutes} list="staff" record={person} name={person.name} />
          )}
        </>
      )}
    </RecordScreen>
  );
}

/** Someone who was deactivated or given another role leaves their open orders behind. */
function AssignedOrders({ person }: { person: User }): ReactElement | null {
  const t = useT();
  const query = useApiQuery(orderRoutes.list, {
    query: { assigneeId: person.id, status: openStatuses.join() },
  });
  const works = person.role === 'engineer' && person.active;
  if (!works && !query.data?.items.length) return null;
  return (
    <>
      {!works && (
        <Notice
          tone="error"
          title={t('staff.redispatchTitle')}
          message={t('staff.redispatchHint')}
        />
      )}
      <RelatedRows
        title={t('master.openOrders')}
        query={query}
        empty={t('master.noOpenOrders')}
        all={`/orders?assigneeId=${person.id}`}
        row={(order) => <OrderRow order={order} />}
      />
    </>
  );
}
