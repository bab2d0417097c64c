import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'outline' | 'ghost' | 'danger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** 44 high instead of 52, for headers, cards and rows. */
  compact?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
  loading?: boolean;
}

const labelColors: Record<Variant, ColorName> = {
  primary: 'text',
  outline: 'text',
  ghost: 'accent',
  danger: 'text',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  grow,
  loading = false,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const color = labelColors[variant];
  const filled = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      aria-busy={loading}
      // Still focusable while it works, so that a keyboard user keeps their place.
      onPress={loading ? undefined : onPress}
      style={[styles.base, styles[variant], compact && styles.compact, grow && styles.grow, style]}
      hoverStyle={filled ? styles.filledHover : styles.plainHover}
      {...rest}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
      </View>
      {loading && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.brand },
  outline: { borderWidth: 1, borderColor: colors.outline },
  ghost: {},
  danger: { backgroundColor: colors.brandShade },
  filledHover: { filter: 'brightness(0.9)' },
  plainHover: { backgroundColor: colors.hover },
});
