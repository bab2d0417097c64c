import { faultEntryInputSchema, faultEntryRoutes, type FaultEntry } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { ImportExportActions } from '@/components/imports/ImportExportActions';
import { DataList, SearchBox } from '@/components/lists';
import type { ListSource } from '@/components/lists/DataList';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Badge, Card, Columns, Row, Stack, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';
import { usePendingSteps } from '@/hooks/usePendingSteps';
import { useT } from '@/hooks/useT';
import { hasWords } from '@/lib/text-search';
import { FaultSheet } from './FaultSheet';
import { Tags, type LibraryProps } from './library-parts';

type ListedFault = Omit<FaultEntry, 'orgId'> & { unsent?: boolean };

/** The user's queued entries that are not among those known yet, newest first. */
function useUnsentFaults(known: FaultEntry[]): ListedFault[] {
  return usePendingSteps(faultEntryRoutes.create)
    .filter(({ state, body }) => state === 'waiting' && !known.some(({ id }) => id === body.id))
    .map(({ id, createdAt, body }) => {
      const { model = null, tags = [], ...texts } = faultEntryInputSchema.parse(body);
      return { ...texts, id, createdAt, model, tags, draft: true, unsent: true };
    })
    .reverse();
}

/** Engineers search the copy on their device, so that it works at the machine. */
function useFaults(q = ''): ListSource<ListedFault> {
  const onDevice = useWorksOffline();
  const fromServer = useApiList(faultEntryRoutes.list, { query: { q } }, { enabled: !onDevice });
  const cached = useOfflineCatalogue(faultEntryRoutes.list, { enabled: onDevice });
  const unsent = useUnsentFaults(cached.items);
  if (!onDevice) return fromServer;
  const items = [...unsent, ...cached.items].filter(({ model, symptom, cause, fix, tags }) =>
    hasWords([model, symptom, cause, fix, ...tags], q)
  );
  return { ...cached, items };
}

function FaultCard({ entry, onPress }: { entry: ListedFault; onPress?: () => void }): ReactElement {
  const t = useT();
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Text grow variant="strong">
          {entry.symptom}
        </Text>
        {entry.draft && (
          <Badge tone="warning" label={t(entry.unsent ? 'order.waiting' : 'knowledge.draft')} />
        )}
      </Row>
      <Columns minWidth={260}>
        {(['cause', 'fix'] as const).map((field) => (
          <Stack key={field} gap="none">
            <Text variant="monoLabel">{t(`knowledge.${field}`)}</Text>
            <Text variant="small">{entry[field]}</Text>
          </Stack>
        ))}
      </Columns>
      <Tags tags={[...new Set(entry.model ? [entry.model, ...entry.tags] : entry.tags)]} />
    </Card>
  );
}

export function FaultLibrary({ tabs, q, onSearch }: LibraryProps): ReactElement {
  const t = useT();
  const can = useCan();
  const list = useFaults(q);
  const [editing, setEditing] = useState<{ entry?: ListedFault }>();
  const add = can('knowledge.add') && {
    label: t('knowledge.addFault'),
    icon: 'add' as const,
    onPress: () => setEditing({}),
  };
  const actions = (
    <>
      {can('knowledge.edit') && <ImportExportActions kind="fault-entries" />}
      {add && <HeaderAction primary {...add} />}
    </>
  );
  return (
    <Screen title={t('nav.knowledge')} scroll={false} actions={actions}>
      <DataList
        list={list}
        header={
          <>
            {tabs}
            <SearchBox label={t('knowledge.searchFaults')} value={q} onChange={onSearch} />
          </>
        }
        filtered={Boolean(q)}
        card={(entry) => (
          <FaultCard
            entry={entry}
            onPress={can('knowledge.edit') ? () => setEditing({ entry }) : undefined}
          />
        )}
        empty={{
          icon: 'bulb-outline',
          title: t('knowledge.noFaults'),
          hint: t('knowledge.noFaultsHint'),
          action: add,
        }}
      />
      {editing && <FaultSheet entry={editing.entry} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
