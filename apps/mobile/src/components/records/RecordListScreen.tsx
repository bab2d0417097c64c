import { orderTypes, recordRoutes, type RecordSummary } from '@after-sales/contract';
import { dotted, type Formats, type Translate } from '@after-sales/locales';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DataList, SearchBox, type Column } from '@/components/lists';
import { Badge, Button, Chip, ChipRow } from '@/components/ui';
import { orderTypeIcons } from '@/constants/order-looks';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { RecordCard } from './RecordCard';
import { RecordFilterFields } from './RecordFilterFields';
import { useRecordFilters } from './useRecordFilters';

function columnsOf(t: Translate, formats: Formats): Column<RecordSummary>[] {
  return [
    {
      title: t('record.completed'),
      cell: ({ completedAt }) => formats.day(completedAt),
      width: 112,
      sort: 'completedAt',
    },
    { title: t('field.order'), cell: ({ number }) => number, width: 136, mono: true },
    {
      title: t('field.type'),
      cell: ({ type, outcome }) => (
        <Badge
          label={t(`orderType.${type}`)}
          icon={outcome === 'resolved' ? orderTypeIcons[type] : 'warning-outline'}
          tone={outcome === 'resolved' ? 'slate' : 'warning'}
        />
      ),
      width: 120,
    },
    { title: t('field.machine'), cell: ({ serialNo }) => serialNo, mono: true },
    {
      title: t('field.customer'),
      cell: ({ customerName }) => customerName,
      flex: 1.4,
      minor: true,
    },
    {
      title: t('field.resolution'),
      cell: ({ outcome, resolution }) =>
        dotted(outcome !== 'resolved' && t(`outcome.${outcome}`), resolution),
      flex: 2.4,
      minor: true,
    },
  ];
}

export function RecordListScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const filters = useRecordFilters();
  const { query, set } = filters;
  const [filtering, setFiltering] = useState(false);
  const list = useApiList(recordRoutes.list, { query });
  const chip = (name: keyof typeof query, label: string | undefined) =>
    query[name] && label && { label, onRemove: () => set({ [name]: '' }) };
  const day = (label: string, date?: string) => date && `${label} ${formats.date(date)}`;

  return (
    <Screen
      title={t('record.archive')}
      scroll={false}
      actions={
        <Button
          compact
          variant="outline"
          icon="options-outline"
          label={t('record.filters')}
          aria-expanded={filtering}
          onPress={() => setFiltering(!filtering)}
        />
      }
    >
      <DataList
        list={list}
        header={
          <>
            <SearchBox label={t('record.search')} value={query.q} onChange={(q) => set({ q })} />
            <ChipRow role="radiogroup" label={t('field.type')}>
              {[undefined, ...orderTypes].map((type) => (
                <Chip
                  key={type ?? 'all'}
                  role="radio"
                  label={t(type ? `orderType.${type}` : 'common.all')}
                  selected={query.type === type}
                  onPress={() => set({ type })}
                />
              ))}
            </ChipRow>
            {filtering && <RecordFilterFields filters={filters} />}
          </>
        }
        filters={[
          chip('equipmentId', filters.serialNo ?? t('field.machine')),
          chip('customerId', filters.customerName ?? t('field.customer')),
          chip('from', day(t('record.completedFrom'), query.from)),
          chip('to', day(t('record.completedTo'), query.to)),
        ]}
        filtered={Boolean(query.q ?? query.type)}
        card={(record) => <RecordCard record={record} />}
        columns={columnsOf(t, formats)}
        href={({ id }) => `/records/${id}`}
        sorting={{ value: query.sort ?? '-completedAt', onChange: (sort) => set({ sort }) }}
        empty={{
          icon: 'archive-outline',
          title: t('record.none'),
          hint: t('record.noneHint'),
          action: { label: t('record.openOrders'), icon: 'clipboard-outline', href: '/orders' },
        }}
      />
    </Screen>
  );
}
