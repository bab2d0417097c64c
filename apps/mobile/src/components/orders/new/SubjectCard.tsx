import { openStatuses, orderRoutes } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { Button, Card, FactRow, Notice, Row, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { orderHref } from '../order.utils';
import type { Subject } from './wizard.types';

function AlreadyOpen({ equipmentId }: { equipmentId: string }): ReactElement | null {
  const t = useT();
  const { data } = useApiQuery(orderRoutes.list, {
    query: { equipmentId, status: openStatuses.join(), limit: 3 },
  });
  if (!data?.items.length) return null;
  return (
    <Notice tone="warning" title={t('newOrder.alreadyOpen')}>
      {data.items.map((order) => (
        <FactRow
          mono
          key={order.id}
          label={t(`orderType.${order.type}`)}
          value={order.number}
          href={orderHref(order)}
        />
      ))}
    </Notice>
  );
}

interface SubjectCardProps {
  subject: Subject;
  /** Left out when an alert or an earlier order decides the machine. */
  onChange?: () => void;
}

export function SubjectCard({
  subject: { machine, customerName },
  onChange,
}: SubjectCardProps): ReactElement {
  const t = useT();
  return (
    <>
      <Card padding="md">
        <Row>
          <Stack grow gap="none">
            {machine && <Text variant="plate">{machine.serialNo}</Text>}
            <Text variant="small" color={machine ? 'secondary' : 'text'}>
              {dotted(machine?.model, customerName)}
            </Text>
          </Stack>
          {onChange && (
            <Button compact variant="ghost" label={t('newOrder.change')} onPress={onChange} />
          )}
        </Row>
      </Card>
      {machine && <AlreadyOpen equipmentId={machine.id} />}
    </>
  );
}
