import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';

export interface Column<Item> {
  title: string;
  /** Text is cut to one line; anything else is drawn as it is. */
  cell: (item: Item) => ReactNode;
  /** A fixed width, or else a share of the rest (1 by default). */
  width?: number;
  flex?: number;
  mono?: boolean;
  right?: boolean;
  /** The list route's sort field. */
  sort?: string;
  /** Shown only where the window has room to spare. */
  minor?: boolean;
}

export interface Sorting {
  /** A field, with a leading "-" when descending. */
  value: string | undefined;
  onChange: (sort: string) => void;
}

function cellStyle<Item>({ width, flex = 1, right }: Column<Item>): ViewStyle {
  return {
    ...(width ? { width } : { flex, minWidth: 0 }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: right ? 'flex-end' : 'flex-start',
    gap: space.xs,
  };
}

export function TableHead<Item>({
  columns,
  sorting,
}: {
  columns: Column<Item>[];
  sorting?: Sorting;
}): ReactElement {
  return (
    <Row gap="md" align="stretch" style={styles.head}>
      {columns.map((column) => {
        const { sort, title } = column;
        const ascending = sort !== undefined && sorting?.value === sort;
        const sorted = ascending || sorting?.value === `-${sort}`;
        const label = (
          <Text variant="monoLabel" color={sorted ? 'accent' : 'secondary'} numberOfLines={1}>
            {title}
          </Text>
        );
        return sort && sorting ? (
          <Touchable
            key={title}
            style={cellStyle(column)}
            onPress={() => sorting.onChange(ascending ? `-${sort}` : sort)}
          >
            {label}
            <Icon
              size={14}
              color={sorted ? 'accent' : 'muted'}
              name={sorted ? (ascending ? 'arrow-up' : 'arrow-down') : 'swap-vertical'}
            />
          </Touchable>
        ) : (
          <View key={title} style={cellStyle(column)}>
            {label}
          </View>
        );
      })}
    </Row>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: Column<Item>[];
  href?: Href;
  onPress?: () => void;
}

export function TableRow<Item>({
  item,
  columns,
  href,
  onPress,
}: TableRowProps<Item>): ReactElement {
  const cells = columns.map((column) => {
    const content = column.cell(item) ?? '–';
    return (
      <View key={column.title} style={cellStyle(column)}>
        {typeof content === 'object' ? (
          content
        ) : (
          <Text variant={column.mono ? 'mono' : 'small'} numberOfLines={1}>
            {content}
          </Text>
        )}
      </View>
    );
  });
  if (!href && !onPress) return <View style={styles.row}>{cells}</View>;
  return (
    <Touchable href={href} onPress={onPress} style={styles.row} hoverStyle={styles.hovered}>
      {cells}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.litEdge,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hovered: { backgroundColor: colors.raised },
});
