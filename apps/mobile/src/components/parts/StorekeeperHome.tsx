import { partRoutes, stockRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { PagedRows } from '@/components/common/PagedRows';
import { HomeScreen } from '@/components/home/HomeScreen';
import { Columns, EmptyState, SectionHeading, Stack } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { OpenRequests } from './OpenRequests';
import { PartCard } from './PartCard';
import { StockTiles } from './StockTiles';

const limit = 10;

export function StorekeeperHome(): ReactElement {
  const t = useT();
  const stock = useApiQuery(stockRoutes.stats, { query: { from: useToday() } }).data?.stock;
  const low = useApiList(partRoutes.list, { query: { low: true, sort: 'stock', limit } });
  return (
    <HomeScreen>
      <StockTiles stock={stock} />
      {stock?.parts === 0 && (
        <EmptyState
          icon="cube-outline"
          title={t('parts.empty')}
          hint={t('parts.emptyHint')}
          action={{ icon: 'add', label: t('parts.add.part'), href: '/parts?add=1' }}
        />
      )}
      <Columns minWidth={380} gap="xl">
        <OpenRequests limit={limit} />
        <Stack>
          <SectionHeading title={t('parts.lowStock')} />
          <PagedRows
            list={low}
            empty={t('parts.noneLow')}
            row={(part) => <PartCard key={part.id} part={part} />}
          />
        </Stack>
      </Columns>
    </HomeScreen>
  );
}
