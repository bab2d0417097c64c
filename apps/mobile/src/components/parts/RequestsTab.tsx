import { partRequestRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { DataList, SearchBox } from '@/components/lists';
import { Chip, ChipRow } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { oneOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { RequestCard } from './RequestCard';
import { OPEN_REQUESTS } from './requests.utils';
import { UnsentRequests, useUnsentRequests } from './UnsentRequests';

const VIEWS = ['open', 'issued', 'rejected', 'all'] as const;

export function RequestsTab(): ReactElement {
  const t = useT();
  const [filters, setFilters] = useUrlFilters(['status', 'q', 'add']);
  const decides = useCan()('part.decide');
  const view = oneOf(VIEWS, filters.status) ?? (decides ? 'open' : 'all');
  const query = view === 'open' ? OPEN_REQUESTS : { status: view === 'all' ? undefined : view };
  const list = useApiList(partRequestRoutes.list, { query: { ...query, q: filters.q } });
  const unsent = useUnsentRequests(list.items);

  return (
    <DataList
      list={list}
      header={
        <>
          <SearchBox
            label={t('parts.search')}
            value={filters.q}
            onChange={(q) => setFilters({ q })}
          />
          <ChipRow role="radiogroup" label={t('field.status')}>
            {VIEWS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(value === 'all' ? 'common.all' : `partRequest.${value}`)}
                selected={value === view}
                onPress={() => setFilters({ status: value })}
              />
            ))}
          </ChipRow>
          <UnsentRequests requests={unsent} />
        </>
      }
      filtered={Boolean(filters.q)}
      card={(request) => <RequestCard key={request.id} request={request} />}
      empty={{
        icon: 'hand-left-outline',
        title: t(view === 'open' ? 'parts.noOpenRequests' : 'parts.noRequests'),
        action: {
          icon: 'add',
          label: t('parts.add.request'),
          onPress: () => setFilters({ add: '1' }),
        },
      }}
    />
  );
}
