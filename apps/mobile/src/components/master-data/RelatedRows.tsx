import type { Page } from '@after-sales/contract';
import type { Href } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { QueryState, type QueryProgress } from '@/components/common/QueryState';
import { Button, Card, SectionHeading, Stack, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';

export const RELATED_ROWS = 5;

interface RelatedRowsProps<Item> {
  title: string;
  query: QueryProgress & { data: Page<Item> | undefined };
  empty: string;
  add?: { label: string; onPress?: () => void; href?: Href } | false;
  /** The full list, offered when there are more than these. */
  all: Href;
  row: (item: Item) => ReactNode;
}

/** The first few records that belong to the one on screen. */
export function RelatedRows<Item extends { id: string }>({
  title,
  query,
  empty,
  add,
  all,
  row,
}: RelatedRowsProps<Item>): ReactElement {
  const t = useT();
  return (
    <Stack gap="sm">
      <SectionHeading
        title={title}
        action={add && <Button compact variant="ghost" icon="add" {...add} />}
      />
      <QueryState query={query} rows={1}>
        {({ items, nextCursor }) =>
          items.length === 0 ? (
            <Text variant="small" color="secondary">
              {empty}
            </Text>
          ) : (
            <Card padding="xs" gap="none">
              {items.map((item) => (
                <Fragment key={item.id}>{row(item)}</Fragment>
              ))}
              {nextCursor !== null && (
                <Button compact variant="ghost" label={t('master.showAll')} href={all} />
              )}
            </Card>
          )
        }
      </QueryState>
    </Stack>
  );
}
