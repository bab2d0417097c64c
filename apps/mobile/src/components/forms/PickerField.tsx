import type { RouteInput } from '@after-sales/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NoData, type QueryProgress } from '@/components/common/QueryState';
import { SearchBox } from '@/components/lists/SearchBox';
import { Button, EmptyState, MenuRow, Sheet, Stack, type EmptyStateProps } from '@/components/ui';
import { useApiList, type ListItem, type ListRoute } from '@/hooks/useApiList';
import { useT } from '@/hooks/useT';
import { hasWords } from '@/lib/text-search';
import { ChosenValue } from './ChosenValue';
import { Field, useBinding, type Bound, type FieldProps } from './Field';

interface Choices<R extends ListRoute> {
  route: R;
  /** Fixed filters, such as `{ active: true }`. */
  query?: Record<string, string | number | boolean | undefined>;
  /** The device's own copy of the choices, searched here instead of on the server. */
  kept?: QueryProgress & { data: unknown; items: ListItem<R>[] };
  /** Leaves out choices that would be refused. */
  offers?: (item: ListItem<R>) => boolean;
  describe: (item: ListItem<R>) => { title: string; hint?: string | null };
  /** Prompts for the first item, when there is none to choose. */
  empty?: EmptyStateProps;
}

interface PickerListProps<R extends ListRoute> extends Choices<R> {
  label: string;
  onPick: (item: ListItem<R>) => void;
}

const PAGE_SIZE = 20;

const idOf = (item: unknown): string => (item as { id: string }).id;

/** A search box above the matching items of a list route. */
export function PickerList<R extends ListRoute>({
  route,
  query,
  kept,
  offers = () => true,
  describe,
  empty,
  label,
  onPick,
}: PickerListProps<R>): ReactElement {
  const t = useT();
  const [q, setQ] = useState('');
  const input: unknown = { query: { ...query, q, limit: PAGE_SIZE } };
  const fetched = useApiList(route, input as RouteInput<R>, { enabled: !kept });
  const [keptLimit, setKeptLimit] = useState(PAGE_SIZE);
  const matches = kept?.items.filter((item) => hasWords(Object.values(describe(item)), q));
  const list = kept ?? fetched;
  const items = (matches?.slice(0, keptLimit) ?? fetched.items).filter(offers);
  const hasMore = matches ? matches.length > keptLimit : fetched.hasNextPage;
  const showMore = (): void =>
    kept ? setKeptLimit(keptLimit + PAGE_SIZE) : void fetched.fetchNextPage();
  return (
    <Stack gap="xs">
      <SearchBox label={`${t('common.search')}: ${label}`} value={q} onChange={setQ} />
      {list.data === undefined && <NoData query={list} />}
      {list.data !== undefined && items.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t(q ? 'common.noMatches' : 'common.nothingToChoose')}
          {...(!q && empty)}
        />
      )}
      {items.map((item) => (
        <MenuRow key={idOf(item)} {...describe(item)} onPress={() => onPick(item)} />
      ))}
      {hasMore && (
        <Button
          compact
          variant="ghost"
          label={t('common.loadMore')}
          loading={fetched.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Stack>
  );
}

interface PickerSheetProps<R extends ListRoute> extends PickerListProps<R> {
  onClose: () => void;
  footer?: ReactNode;
}

export function PickerSheet<R extends ListRoute>({
  onClose,
  footer,
  onPick,
  ...list
}: PickerSheetProps<R>): ReactElement {
  function pick(item: ListItem<R>): void {
    onClose();
    onPick(item);
  }
  return (
    <Sheet tall title={list.label} onClose={onClose} footer={footer}>
      <PickerList {...list} onPick={pick} />
    </Sheet>
  );
}

interface PickerInputProps<R extends ListRoute> extends FieldProps, Choices<R> {
  /** The chosen item's id; blank for none. */
  value: string | null | undefined;
  onChange: (id: string) => void;
  /** What to show for a value that was not picked here. */
  valueLabel?: string | null;
  onPick?: (item: ListItem<R>) => void;
}

export function PickerInput<R extends ListRoute>(props: PickerInputProps<R>): ReactElement {
  const { value, onChange, valueLabel, onPick, describe } = props;
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<ListItem<R>>();
  function pick(item: ListItem<R>): void {
    setPicked(item);
    onChange(idOf(item));
    onPick?.(item);
  }
  const shown = picked && idOf(picked) === value ? describe(picked).title : valueLabel;
  return (
    <Field {...props}>
      <ChosenValue
        {...props}
        icon="chevron-down"
        shown={value ? shown : null}
        onOpen={() => setOpen(true)}
        onClear={() => onChange('')}
      />
      {open && <PickerSheet {...props} onPick={pick} onClose={() => setOpen(false)} />}
    </Field>
  );
}

export function PickerField<R extends ListRoute, Values extends FieldValues, Output>(
  props: Bound<PickerInputProps<R>, Values, Output>
): ReactElement {
  return <PickerInput {...props} {...useBinding(props)} />;
}
