import type { ReactElement } from 'react';
import { EmptyState, SectionHeading, Stack } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { TileList } from './TileList';

export function UnassignedQueue({ limit }: { limit?: number }): ReactElement {
  const t = useT();
  return (
    <Stack role="group" aria-label={t('home.unassigned')}>
      <SectionHeading title={t('home.unassigned')} />
      <TileList
        status="new"
        limit={limit}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('home.queueEmpty')}
            hint={t('orders.empty.staff')}
          />
        }
      />
    </Stack>
  );
}
