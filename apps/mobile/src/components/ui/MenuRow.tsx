import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  hint?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron; `null` leaves it out. */
  trailing?: ReactNode;
}

/** Group rows in a `<Card padding="xs" gap="none">`. */
export function MenuRow({
  title,
  hint,
  icon,
  tone,
  trailing = <Icon name="chevron-forward" size={18} color="muted" />,
  ...rest
}: MenuRowProps): ReactElement {
  return (
    <Touchable style={styles.row} hoverStyle={styles.hovered} {...rest}>
      {icon && <IconTile round name={icon} tone={tone} />}
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {Boolean(hint) && (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {hint}
          </Text>
        )}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  hovered: { backgroundColor: colors.hover },
});
