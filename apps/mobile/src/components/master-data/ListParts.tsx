import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SearchBox } from '@/components/lists';
import { Card, Chip, ChipRow, IconTile, Row, Stack, Text, type IconName } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { InactiveBadge } from './InactiveBadge';
import type { MasterList } from './RecordScreen';

export const LIST_FILTERS = ['q', 'sort', 'active'] as const;
export const ACTIVE_VALUES = ['true', 'false'] as const;

interface ListFiltersProps {
  list: MasterList;
  filters: { q?: string; active?: string };
  onChange: (changes: { q?: string; active?: string }) => void;
  /** The list's own chips. */
  children?: ReactNode;
}

export function ListFilters({ list, filters, onChange, children }: ListFiltersProps): ReactElement {
  const t = useT();
  return (
    <>
      <SearchBox label={t(`${list}.search`)} value={filters.q} onChange={(q) => onChange({ q })} />
      <ChipRow label={t('master.filters')}>
        {ACTIVE_VALUES.map((value) => (
          <Chip
            key={value}
            label={t(value === 'true' ? 'master.active' : 'master.inactive')}
            selected={filters.active === value}
            onPress={() => onChange({ active: filters.active === value ? '' : value })}
          />
        ))}
        {children}
      </ChipRow>
    </>
  );
}

interface RecordCardProps {
  href: Href;
  icon: IconName;
  title: string;
  lines: (string | null)[];
  active: boolean;
}

export function RecordCard({ href, icon, title, lines, active }: RecordCardProps): ReactElement {
  const details = lines.filter(Boolean).join(' · ');
  return (
    <Card href={href} padding="md">
      <Row gap="md">
        <IconTile name={icon} tone={active ? 'accent' : 'slate'} />
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {details}
            </Text>
          )}
        </Stack>
        {!active && <InactiveBadge />}
      </Row>
    </Card>
  );
}

/** A table's first cell. */
export function NameCell({ name, active }: { name: string; active: boolean }): ReactElement {
  return (
    <Row wrap>
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      {!active && <InactiveBadge />}
    </Row>
  );
}
