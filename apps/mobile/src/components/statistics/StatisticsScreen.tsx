import { statisticsRoutes, type Statistics } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Columns, FigureTile, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { BarChart } from './BarChart';
import { PeriodPicker, usePeriod } from './PeriodPicker';

function durationOf(seconds: number, t: Translate): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('stats.minutes', { value: minutes });
  const hours = seconds / 3600;
  return hours < 48
    ? t('stats.hours', { value: hours.toFixed(1) })
    : t('stats.days', { value: (hours / 24).toFixed(1) });
}

const tiles = {
  responseSeconds: { icon: 'flash-outline', tone: 'info', show: durationOf },
  repairSeconds: { icon: 'time-outline', tone: 'orange', show: durationOf },
  firstTimeFix: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    show: (share: number) => `${Math.round(share * 100)}%`,
  },
  rating: { icon: 'star-outline', tone: 'warning', show: (stars: number) => stars.toFixed(1) },
} as const;

function Figures({ stats }: { stats: Statistics }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { workload, repairs, costs } = stats;
  const tile = (name: keyof typeof tiles): ReactElement => {
    const [{ show, ...look }, { value, count }] = [tiles[name], stats[name]];
    return (
      <FigureTile
        {...look}
        label={t(`stats.${name}`)}
        value={value === null ? undefined : show(value, t)}
        hint={`${t(`stats.${name}Hint`)} · ${t('stats.orders', { count })}`}
      />
    );
  };

  return (
    <>
      <Columns minWidth={380}>
        <Columns minWidth={130}>
          {tile('responseSeconds')}
          {tile('repairSeconds')}
        </Columns>
        <Columns minWidth={130}>
          {tile('firstTimeFix')}
          {tile('rating')}
        </Columns>
      </Columns>
      <Columns minWidth={380}>
        <Stack>
          <BarChart
            title={t('stats.workload')}
            total={workload.reduce((sum, { count }) => sum + count, 0)}
            tone="info"
            bars={workload.map(({ userId, name, count }) => ({
              key: userId,
              label: name,
              value: count,
            }))}
          />
          <BarChart
            title={t('stats.costs')}
            total={formats.money(costs.total)}
            tone="emerald"
            bars={costs.byCategory.map(({ category, amount }) => ({
              key: category,
              label: t(`costCategory.${category}`),
              value: Number(amount),
              shown: formats.money(amount),
            }))}
          />
        </Stack>
        <Stack>
          <BarChart
            title={t('stats.byModel')}
            total={repairs.total}
            tone="accent"
            bars={repairs.byModel.map(({ model, count }) => ({
              key: model,
              label: model,
              value: count,
            }))}
          />
          <BarChart
            title={t('stats.byFaultType')}
            total={repairs.total}
            tone="orange"
            bars={repairs.byFaultType.map(({ faultType, count }) => ({
              key: faultType ?? '',
              label: t(faultType ? `faultType.${faultType}` : 'stats.noFaultType'),
              value: count,
            }))}
          />
        </Stack>
      </Columns>
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const t = useT();
  const [period, setPeriod] = usePeriod();
  const query = useApiQuery(
    statisticsRoutes.get,
    { query: period },
    { placeholderData: keepPreviousData }
  );
  return (
    <Screen title={t('nav.statistics')} subtitle={t('stats.basis')} onRefresh={query.refetch}>
      <PeriodPicker value={period} onChange={setPeriod} />
      <QueryState query={query}>{(stats) => <Figures stats={stats} />}</QueryState>
    </Screen>
  );
}
