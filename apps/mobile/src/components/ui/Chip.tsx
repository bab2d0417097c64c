import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tint, type Tone } from '@/constants/theme';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A chip that can be selected is a checkbox, unless it is one choice of several. */
  role?: 'radio' | 'checkbox';
  tone?: Tone;
  icon?: IconName;
  count?: number;
  /** Shows a cross: pressing takes the chip away. */
  removable?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  tone = 'accent',
  icon,
  count,
  removable,
  ...rest
}: ChipProps): ReactElement {
  const t = useT();
  const lit = selected ?? removable;
  const color = lit ? tone : 'secondary';
  return (
    <Touchable
      {...(selected !== undefined && { role, 'aria-checked': selected })}
      aria-label={removable ? t('common.removeNamed', { name: label }) : undefined}
      style={styles.target}
      {...rest}
    >
      <View
        style={[styles.chip, lit && { backgroundColor: tint(tone), borderColor: colors[tone] }]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="mono" color={lit ? tone : 'text'}>
            {count}
          </Text>
        )}
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label?: string;
  role?: 'radiogroup' | 'group';
  /** Wraps on a phone too, where it otherwise scrolls sideways. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', wrap, children }: ChipRowProps): ReactElement {
  const wraps = useIsDesk() || wrap;
  const row = (
    <View role={role} aria-label={label} style={[styles.row, wraps && styles.wrap]}>
      {children}
    </View>
  );
  if (wraps) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.litEdge,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  // Runs under the page's gutter, so that chips leave at the edge of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
});
