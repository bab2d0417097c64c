import type { PartStats } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Columns, FigureTile } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

export function StockTiles({ stock }: { stock: PartStats['stock'] | undefined }): ReactElement {
  const t = useT();
  const formats = useFormats();
  return (
    <Columns minWidth={280}>
      <Columns minWidth={120}>
        <FigureTile
          label={t('parts.openRequests')}
          value={stock?.openRequests}
          icon="hand-left-outline"
          tone="info"
          href="/parts?tab=requests"
        />
        <FigureTile
          label={t('parts.lowStock')}
          value={stock?.low}
          icon="trending-down-outline"
          tone="warning"
          href="/parts?low=true"
        />
      </Columns>
      <FigureTile
        label={t('parts.stockValue')}
        value={stock && formats.money(stock.value)}
        icon="cube-outline"
        tone="violet"
        href="/parts"
      />
    </Columns>
  );
}
