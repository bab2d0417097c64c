import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space, type Space } from '@/constants/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

interface ColumnsProps {
  /** Children sit side by side while each has this width, and wrap below that. */
  minWidth: number;
  gap?: Space;
  children: ReactNode;
}

export function Columns({ minWidth, gap = 'md', children }: ColumnsProps): ReactElement {
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>
      )}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
