import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/lists';
import { Card, EmptyState, IconButton, MenuRow, Row, SectionHeading, Stack } from '@/components/ui';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useLocalDraft } from '@/hooks/useLocalDraft';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { SearchResults } from './SearchResults';

const MIN_LENGTH = 2;
const REMEMBERED = 10;

export function SearchScreen(): ReactElement {
  const t = useT();
  const desk = useIsDesk();
  const [{ q = '' }, setFilters] = useUrlFilters(['q']);
  // One search to a line, the latest first.
  const history = useLocalDraft('recent-searches.v1');
  const recent = history.text.split('\n').filter(Boolean);
  const without = (search: string): string[] => recent.filter((other) => other !== search);
  const keep = (searches: string[]): void =>
    history.setText(searches.slice(0, REMEMBERED).join('\n'));
  const searching = q.length >= MIN_LENGTH;
  return (
    <Screen width="narrow" title={t('common.search')} back={desk ? undefined : '/'}>
      <SearchBox
        autoFocus
        value={q}
        label={t('orders.searchHint')}
        onChange={(typed) => setFilters({ q: typed })}
      />
      {searching && <SearchResults q={q} onOpen={() => keep([q, ...without(q)])} />}
      {!searching && recent.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('search.prompt')}
          hint={t('search.promptHint')}
        />
      )}
      {!searching && recent.length > 0 && (
        <>
          <SectionHeading title={t('search.recent')} />
          <Card padding="xs" gap="none">
            {recent.map((search) => (
              <Row key={search} gap="none">
                <Stack grow>
                  <MenuRow
                    title={search}
                    trailing={null}
                    onPress={() => setFilters({ q: search })}
                  />
                </Stack>
                <IconButton
                  icon="close"
                  color="secondary"
                  label={t('common.removeNamed', { name: search })}
                  onPress={() => keep(without(search))}
                />
              </Row>
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
