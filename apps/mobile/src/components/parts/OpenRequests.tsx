import { partRequestRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { PagedRows } from '@/components/common/PagedRows';
import { SectionHeading, Stack } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useT } from '@/hooks/useT';
import { RequestCard } from './RequestCard';
import { OPEN_REQUESTS } from './requests.utils';

export function OpenRequests(query: { partId?: string; limit: number }): ReactElement {
  const t = useT();
  const requests = useApiList(partRequestRoutes.list, { query: { ...OPEN_REQUESTS, ...query } });
  return (
    <Stack>
      <SectionHeading title={t('parts.openRequests')} />
      <PagedRows
        list={requests}
        empty={t('parts.noOpenRequests')}
        row={(request) => <RequestCard key={request.id} request={request} />}
      />
    </Stack>
  );
}
