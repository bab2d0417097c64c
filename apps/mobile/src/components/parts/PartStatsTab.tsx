import { stockRoutes } from '@after-sales/contract';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Scroller } from '@/components/common/Screen';
import { BarChart } from '@/components/statistics/BarChart';
import { PeriodPicker, usePeriod } from '@/components/statistics/PeriodPicker';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { StockTiles } from './StockTiles';

export function PartStatsTab(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [period, setPeriod] = usePeriod();
  const stats = useApiQuery(
    stockRoutes.stats,
    { query: period },
    { placeholderData: keepPreviousData }
  );
  return (
    <Scroller onRefresh={stats.refetch}>
      <StockTiles stock={stats.data?.stock} />
      <PeriodPicker value={period} onChange={setPeriod} />
      <QueryState query={stats}>
        {({ usedValue, mostUsed }) => (
          <BarChart
            title={t('parts.used')}
            total={formats.money(usedValue)}
            tone="violet"
            bars={mostUsed.map(({ code, name, unit, quantity, value }) => ({
              key: code,
              label: `${name} · ${quantity} ${unit}`,
              value: Number(value),
              shown: formats.money(value),
            }))}
          />
        )}
      </QueryState>
    </Scroller>
  );
}
