import { router } from 'expo-router';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Screen } from '@/components/common/Screen';
import { DataList, type DataListProps } from '@/components/lists/DataList';
import type { IconName } from '@/components/ui';
import { useAddForm } from '@/hooks/useAddForm';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { LIST_FILTERS, ListFilters, RecordCard } from './ListParts';
import type { MasterList } from './RecordScreen';

interface MasterListScreenProps<Item> extends Pick<
  DataListProps<Item>,
  'list' | 'columns' | 'filters'
> {
  name: Exclude<MasterList, 'parts'>;
  icon: IconName;
  /** The filter and the sort that `list` was read with. */
  filter: object;
  sort: string;
  card: (item: Item) => { title: string; lines: (string | null)[] };
  /** For those who may add an item. */
  adding:
    | {
        label: string;
        Form: ComponentType<{ onClose: () => void; onSaved: (item: { id: string }) => void }>;
      }
    | false;
  emptyHint?: string;
  /** The list's own header actions and filter chips. */
  actions?: ReactNode;
  chips?: ReactNode;
}

/** The list of customers, machines or people, whose rows lead to `/<name>/<id>`. */
export function MasterListScreen<Item extends { id: string; active: boolean }>({
  name,
  icon,
  filter,
  sort,
  card,
  adding,
  emptyHint,
  actions,
  chips,
  ...table
}: MasterListScreenProps<Item>): ReactElement {
  const t = useT();
  const [filters, setFilters] = useUrlFilters(LIST_FILTERS);
  const [isAdding, setAdding] = useAddForm();
  const href = ({ id }: { id: string }) => `/${name}/${id}` as const;
  const add =
    adding && ({ icon: 'add', label: adding.label, onPress: () => setAdding(true) } as const);
  return (
    <Screen
      title={t(`${name}.title`)}
      scroll={false}
      actions={
        <>
          {actions}
          {add && <HeaderAction primary {...add} />}
        </>
      }
    >
      <DataList
        {...table}
        header={
          <ListFilters list={name} filters={filters} onChange={setFilters}>
            {chips}
          </ListFilters>
        }
        filtered={Object.values(filter).some(Boolean)}
        card={(item) => (
          <RecordCard href={href(item)} icon={icon} active={item.active} {...card(item)} />
        )}
        href={href}
        sorting={{ value: sort, onChange: (next) => setFilters({ sort: next }) }}
        empty={{ icon, title: t(`${name}.empty`), hint: emptyHint, action: add }}
      />
      {adding && isAdding && (
        <adding.Form onClose={() => setAdding(false)} onSaved={(item) => router.push(href(item))} />
      )}
    </Screen>
  );
}
