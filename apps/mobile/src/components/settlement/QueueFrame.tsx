import {
  customerRoutes,
  QUEUE_COUNT_LIMIT,
  rateCardRoutes,
  settlementRoutes,
  userRoutes,
} from '@after-sales/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageLayout } from '@/components/common/page-layout';
import { Screen } from '@/components/common/Screen';
import { PickerSheet } from '@/components/forms';
import { SearchBox } from '@/components/lists';
import { useFilterNames } from '@/components/orders/list/FilterSheet';
import { Button, Chip, ChipRow, Columns, Notice, Row, SegmentedTabs } from '@/components/ui';
import { space } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { oneOf, useUrlFilters } from '@/hooks/useUrlFilters';

const queues = ['decide', 'ready', 'waiting', 'statements'] as const;

export function useQueueFilters() {
  const [{ tab, ...query }, setFilters] = useUrlFilters(['tab', 'q', 'customerId', 'assigneeId']);
  return {
    tab: oneOf(queues, tab) ?? 'decide',
    query,
    filtered: Object.keys(query).length > 0,
    setFilters,
  };
}

function PartyFilters(): ReactElement {
  const t = useT();
  const { query, setFilters } = useQueueFilters();
  const names = useFilterNames(query);
  const [picking, setPicking] = useState<'customerId' | 'assigneeId'>();
  const parties = [
    ['customerId', t('field.customer'), names.customerId],
    ['assigneeId', t('field.engineer'), names.assigneeId],
  ] as const;
  const picker = {
    describe: ({ name }: { name: string }) => ({ title: name }),
    onPick: ({ id }: { id: string }) => picking && setFilters({ [picking]: id }),
    onClose: () => setPicking(undefined),
  };
  return (
    <>
      <ChipRow>
        {parties.map(([filter, label, name]) =>
          name ? (
            <Chip
              key={filter}
              removable
              label={name}
              onPress={() => setFilters({ [filter]: '' })}
            />
          ) : (
            <Chip
              key={filter}
              icon="filter-outline"
              label={label}
              onPress={() => setPicking(filter)}
            />
          )
        )}
      </ChipRow>
      {picking === 'customerId' && (
        <PickerSheet route={customerRoutes.list} label={t('field.customer')} {...picker} />
      )}
      {picking === 'assigneeId' && (
        <PickerSheet
          route={userRoutes.list}
          query={{ role: 'engineer' }}
          label={t('field.engineer')}
          {...picker}
        />
      )}
    </>
  );
}

function EmptyRateCardNotice(): ReactElement | null {
  const t = useT();
  const enabled = useCan()('rateCard.edit');
  const { data } = useApiQuery(rateCardRoutes.get, undefined, { enabled });
  if (!enabled || !data || Object.values(data).some(Boolean)) return null;
  return (
    <Notice tone="warning" message={t('rateCard.missing')}>
      <Row>
        <Button compact variant="outline" label={t('rateCard.fill')} href="/settings/rates" />
      </Row>
    </Notice>
  );
}

/** Scrolls with a queue's list. */
export function QueueHeader(): ReactElement {
  const t = useT();
  const { query, setFilters } = useQueueFilters();
  return (
    <>
      <EmptyRateCardNotice />
      <Columns minWidth={300} gap="sm">
        <SearchBox
          label={t('settlement.search')}
          value={query.q}
          onChange={(q) => setFilters({ q })}
        />
        <PartyFilters />
      </Columns>
    </>
  );
}

/** The tabs stay mounted while their queues change, so that the keyboard keeps its place. */
export function QueueFrame({ children }: { children: ReactNode }): ReactElement {
  const t = useT();
  const { tab, setFilters } = useQueueFilters();
  const counts = useApiQuery(settlementRoutes.counts).data;
  const tabs = queues.map((value) => {
    const label = t(`settlement.tab.${value}`);
    const count = value === 'statements' ? undefined : counts?.[value];
    return count === QUEUE_COUNT_LIMIT
      ? { value, label: `${label} ${count - 1}+` }
      : { value, label, count };
  });
  return (
    <Screen
      title={t('settlement.title')}
      scroll={false}
      actions={
        <Button
          compact
          variant="outline"
          icon="stats-chart-outline"
          label={t('costReport.title')}
          href="/settlement/reports"
        />
      }
    >
      <Gutters>
        <SegmentedTabs
          label={t('settlement.title')}
          tabs={tabs}
          value={tab}
          onChange={(tab) => setFilters({ tab })}
        />
      </Gutters>
      {children}
    </Screen>
  );
}

function Gutters({ children }: { children: ReactNode }): ReactElement {
  return <View style={[usePageLayout().column, styles.tabs]}>{children}</View>;
}

const styles = StyleSheet.create({ tabs: { paddingBottom: space.sm } });
