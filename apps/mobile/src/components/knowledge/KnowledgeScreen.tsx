import type { ReactElement } from 'react';
import { SegmentedTabs } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { oneOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { DocumentLibrary } from './DocumentLibrary';
import { FaultLibrary } from './FaultLibrary';

const TABS = ['faults', 'documents'] as const;

export function KnowledgeScreen(): ReactElement {
  const t = useT();
  const [{ tab, q }, setFilters] = useUrlFilters(['tab', 'q']);
  const shown = oneOf(TABS, tab) ?? 'faults';
  const Library = shown === 'faults' ? FaultLibrary : DocumentLibrary;
  const tabs = (
    <SegmentedTabs
      label={t('nav.knowledge')}
      tabs={TABS.map((value) => ({ value, label: t(`knowledge.${value}`) }))}
      value={shown}
      onChange={(chosen) => setFilters({ tab: chosen })}
    />
  );
  return <Library tabs={tabs} q={q} onSearch={(typed) => setFilters({ q: typed })} />;
}
