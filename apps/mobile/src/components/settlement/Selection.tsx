import { MAX_PAGE_SIZE } from '@after-sales/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

interface Selection<Item> {
  /** Only rows that are on the list now, so nothing is ever acted on unseen. */
  chosen: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  /** The rows that one request can take. */
  selectable: readonly Item[];
  choose: (items: readonly Item[]) => void;
}

/** A row whose key changes, as an edited line's does, drops out of the selection. */
export function useSelection<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string
): Selection<Item> {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const has = (item: Item): boolean => keys.has(keyOf(item));
  const chosen = items.filter(has);
  const choose = (next: readonly Item[]): void =>
    setKeys(new Set(next.slice(0, MAX_PAGE_SIZE).map(keyOf)));
  return {
    chosen,
    has,
    choose,
    selectable: items.slice(0, MAX_PAGE_SIZE),
    toggle: (item) =>
      choose(
        has(item) ? chosen.filter((other) => keyOf(other) !== keyOf(item)) : [...chosen, item]
      ),
  };
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  showsLabel?: boolean;
}

export function Checkbox({ label, checked, onPress, showsLabel }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.checkbox}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked ? 'accent' : 'secondary'}
      />
      {showsLabel && <Text variant="label">{label}</Text>}
    </Touchable>
  );
}

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  amount: string;
  /** The button that acts on the selection. */
  children: ReactNode;
}

export function SelectionBar<Item>({
  selection,
  amount,
  children,
}: SelectionBarProps<Item>): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { chosen, selectable, choose } = selection;
  const all = chosen.length === selectable.length;
  const capped = selectable.length === MAX_PAGE_SIZE;
  return (
    <Row justify="space-between">
      <Checkbox
        showsLabel={chosen.length === 0}
        label={
          capped ? t('settlement.selectFirst', { count: MAX_PAGE_SIZE }) : t('settlement.selectAll')
        }
        checked={all}
        onPress={() => choose(all ? [] : selectable)}
      />
      <Text grow role="status" variant="small" color="secondary">
        {chosen.length > 0 &&
          t('settlement.selected', { count: chosen.length, amount: formats.money(amount) })}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: sizes.target,
    minHeight: sizes.target,
  },
});
