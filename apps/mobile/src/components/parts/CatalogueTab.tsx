import { partCategoryRoutes, partRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { DataList, SearchBox } from '@/components/lists';
import { Chip, ChipRow } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { sortOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { hasWords } from '@/lib/text-search';
import { PartCard, StockBadge } from './PartCard';
import { useKeptParts } from './useKeptParts';

export function CatalogueTab(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const editable = useCan()('part.edit');
  const [filters, setFilters] = useUrlFilters(['q', 'sort', 'categoryId', 'low', 'add']);
  const { q, categoryId = '' } = filters;
  const low = filters.low ? true : undefined;
  const sort = sortOf(['code', 'name', 'stock', 'unitPrice'], filters.sort) ?? 'code';
  const fetched = useApiList(partRoutes.list, { query: { q, categoryId, low, sort } });
  const kept = useKeptParts()?.filter(
    (part) =>
      hasWords([part.code, part.name], q ?? '') &&
      (!low || part.low) &&
      (!categoryId || part.categoryId === categoryId)
  );
  const list = kept ? { data: kept, items: kept, error: null, refetch: fetched.refetch } : fetched;
  const category = useApiQuery(
    partCategoryRoutes.get,
    { params: { id: categoryId } },
    { enabled: categoryId !== '' }
  );

  return (
    <DataList
      list={list}
      header={
        <>
          <SearchBox label={t('parts.search')} value={q} onChange={(q) => setFilters({ q })} />
          <ChipRow label={t('master.filters')}>
            <Chip
              label={t('parts.lowStock')}
              tone="warning"
              selected={low === true}
              onPress={() => setFilters({ low: low ? '' : 'true' })}
            />
            {categoryId !== '' && (
              <Chip
                removable
                label={category.data?.path ?? t('parts.category')}
                onPress={() => setFilters({ categoryId: '' })}
              />
            )}
          </ChipRow>
        </>
      }
      filtered={[q, categoryId, low].some(Boolean)}
      card={(part) => <PartCard part={part} />}
      columns={[
        { title: t('parts.code'), sort: 'code', mono: true, cell: ({ code }) => code },
        { title: t('field.name'), sort: 'name', flex: 2.5, cell: ({ name }) => name },
        {
          title: t('parts.category'),
          minor: true,
          flex: 1.5,
          cell: ({ categoryName }) => categoryName,
        },
        {
          title: t('parts.unitPrice'),
          sort: 'unitPrice',
          right: true,
          cell: ({ unitPrice }) => formats.money(unitPrice),
        },
        {
          title: t('parts.stock'),
          sort: 'stock',
          right: true,
          cell: ({ stock, unit }) => `${stock} ${unit}`,
        },
        { title: t('field.status'), width: 110, cell: (part) => <StockBadge part={part} /> },
      ]}
      href={({ id }) => `/parts/${id}`}
      sorting={kept ? undefined : { value: sort, onChange: (next) => setFilters({ sort: next }) }}
      empty={{
        icon: 'cube-outline',
        title: t('parts.empty'),
        hint: t(editable ? 'parts.emptyHint' : 'parts.keptByStore'),
        action: editable && {
          icon: 'add',
          label: t('parts.add.part'),
          onPress: () => setFilters({ add: '1' }),
        },
      }}
    />
  );
}
