import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  filled?: boolean;
  /** A red dot for something unseen. */
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  filled,
  dot,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}
      hoverStyle={styles.hovered}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  filled: { backgroundColor: colors.input },
  hovered: { backgroundColor: colors.border },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
