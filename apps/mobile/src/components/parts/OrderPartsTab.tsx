import { partRequestRoutes, type Order } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { NoData } from '@/components/common/QueryState';
import { Button, EmptyState, Row, Stack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import { partRequestsOf } from '@/lib/offline/fetched-ahead';
import { RequestCard } from './RequestCard';
import { RequestFormSheet } from './RequestFormSheet';
import { takesRequests } from './requests.utils';
import { UnsentRequests, useUnsentRequests } from './UnsentRequests';

export function OrderPartsTab({ order }: { order: Order }): ReactElement {
  const t = useT();
  const { user } = useAccount();
  const decides = useCan()('part.decide');
  const [requesting, setRequesting] = useState(false);
  const query = useOfflineQuery(partRequestRoutes.list, partRequestsOf(order.id));
  const saved = query.data?.items ?? [];
  const unsent = useUnsentRequests(saved, order.id);

  return (
    <Stack>
      {takesRequests(order) && (decides || order.assigneeId === user.id) && (
        <Row>
          <Button
            compact
            variant="outline"
            icon="add"
            label={t('parts.add.request')}
            onPress={() => setRequesting(true)}
          />
        </Row>
      )}
      <UnsentRequests requests={unsent} />
      {!query.data && <NoData rows={1} query={query} />}
      {query.data && saved.length + unsent.length === 0 && (
        <EmptyState
          icon="cube-outline"
          title={t('parts.noneOnOrder')}
          hint={t('parts.noneOnOrderHint')}
        />
      )}
      {saved.map((request) => (
        <RequestCard key={request.id} inOrder request={request} />
      ))}
      {requesting && (
        <RequestFormSheet workOrderId={order.id} onClose={() => setRequesting(false)} />
      )}
    </Stack>
  );
}
