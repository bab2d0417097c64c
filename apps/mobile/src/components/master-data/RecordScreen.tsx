import { useState, type ReactElement, type ReactNode } from 'react';
import { QueryState, type QueryProgress } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Button, Notice } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { refreshQueries } from '@/lib/query-client';

/** Names both a list's address and its messages. */
export type MasterList = 'customers' | 'equipment' | 'staff' | 'parts';

interface RecordScreenProps<Item> {
  list: MasterList;
  query: QueryProgress & { data: Item | undefined };
  heading: (item: Item) => { title: string; subtitle?: string };
  /** The edit form, for those who may edit. */
  form: ((item: Item, onClose: () => void) => ReactNode) | false;
  children: (item: Item) => ReactNode;
}

/** The frame of one customer's, machine's, person's or part's screen. */
export function RecordScreen<Item extends { active: boolean }>({
  list,
  query,
  heading,
  form,
  children,
}: RecordScreenProps<Item>): ReactElement {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const item = query.data;
  return (
    <Screen
      {...(item ? heading(item) : { title: t(`${list}.title`) })}
      back={`/${list}`}
      onRefresh={refreshQueries}
      actions={
        item &&
        form && (
          <Button
            compact
            variant="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      {item?.active === false && (
        <Notice tone="warning" title={t('master.inactive')} message={t(`${list}.whenInactive`)} />
      )}
      <QueryState query={query}>{children}</QueryState>
      {editing && item && form && form(item, () => setEditing(false))}
    </Screen>
  );
}
