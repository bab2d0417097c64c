import { alertRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Columns, FigureTile, SectionHeading, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { groupTones } from './alert-looks';
import { AlertCard } from './AlertCard';

/** For the dispatcher's home: the open counts, and the first few that opened or fall due today. */
export function TodaysAlerts(): ReactElement {
  const t = useT();
  const counts = useApiQuery(alertRoutes.counts).data;
  const todays = useApiQuery(alertRoutes.list, { query: { state: 'open', today: true, limit: 3 } });
  return (
    <Stack>
      <SectionHeading title={t('alerts.todays')} />
      <Columns minWidth={120}>
        {(['overdue', 'soon'] as const).map((group) => (
          <FigureTile
            key={group}
            label={t(`alerts.tile.${group}`)}
            value={counts?.[group]}
            icon="alarm-outline"
            tone={groupTones[group]}
            href={`/alerts?group=${group}`}
          />
        ))}
      </Columns>
      <QueryState query={todays} rows={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="small" color="secondary">
              {t('alerts.noneToday')}
            </Text>
          ) : (
            items.map((alert) => <AlertCard key={alert.id} alert={alert} />)
          )
        }
      </QueryState>
    </Stack>
  );
}
