import type { Action } from '@after-sales/contract';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { HeaderAction } from '@/components/common/HeaderAction';
import { usePageLayout } from '@/components/common/page-layout';
import { Screen } from '@/components/common/Screen';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { SegmentedTabs } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAddForm } from '@/hooks/useAddForm';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { CatalogueTab } from './CatalogueTab';
import { CategoriesTab } from './CategoriesTab';
import { CategoryFormSheet } from './CategoryFormSheet';
import { PartFormSheet } from './PartFormSheet';
import { PartStatsTab } from './PartStatsTab';
import { RequestFormSheet } from './RequestFormSheet';
import { RequestsTab } from './RequestsTab';

const tabs = [
  { value: 'stock', Content: CatalogueTab, access: 'part.read', adds: 'part' },
  { value: 'requests', Content: RequestsTab, access: 'part.read', adds: 'request' },
  { value: 'categories', Content: CategoriesTab, access: 'part.read', adds: 'category' },
  { value: 'stats', Content: PartStatsTab, access: 'stock.read', adds: 'part' },
] as const satisfies { value: string; Content: ComponentType; access: Action; adds: string }[];

export function PartsScreen(): ReactElement {
  const t = useT();
  const can = useCan();
  const { column } = usePageLayout();
  const [filters, setFilters] = useUrlFilters(['tab']);
  const [isAdding, setAdding] = useAddForm();
  const allowed = tabs.filter(({ access }) => can(access));
  const tab = allowed.find(({ value }) => value === filters.tab) ?? tabs[0];
  const adds = can('part.edit') ? tab.adds : 'request';
  const adding = isAdding && adds;
  const close = (): void => setAdding(false);

  return (
    <Screen
      title={t('parts.title')}
      scroll={false}
      actions={
        <>
          <ImportExportActions kind="parts" />
          <HeaderAction
            primary
            icon="add"
            label={t(`parts.add.${adds}`)}
            onPress={() => setAdding(true)}
          />
        </>
      }
    >
      <View style={[column, { paddingBottom: space.sm }]}>
        <SegmentedTabs
          label={t('parts.title')}
          tabs={allowed.map(({ value }) => ({ value, label: t(`parts.tab.${value}`) }))}
          value={tab.value}
          onChange={(next) => setFilters({ tab: next })}
        />
      </View>
      <tab.Content />
      {adding === 'part' && (
        <PartFormSheet onClose={close} onSaved={({ id }) => router.push(`/parts/${id}`)} />
      )}
      {adding === 'category' && <CategoryFormSheet onClose={close} />}
      {adding === 'request' && <RequestFormSheet onClose={close} />}
    </Screen>
  );
}
