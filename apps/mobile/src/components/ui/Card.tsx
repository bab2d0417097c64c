import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radii, shadows, space, type Space, type Tone } from '@/constants/theme';
import { haptics } from '@/lib/haptics';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'role' | 'aria-label' | 'testID'> {
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  href?: Href;
  gap?: Space;
  padding?: Space;
  /** A coloured stripe down the left edge. */
  edge?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  href,
  gap = 'md',
  padding = 'lg',
  edge,
  style,
  ...rest
}: CardProps): ReactElement {
  const look = [
    styles.card,
    { gap: space[gap], padding: space[padding] },
    edge && { borderLeftWidth: 4, borderLeftColor: colors[edge] },
    style,
  ];
  if (!onPress && !href) return <View style={look} {...rest} />;

  const press = (): void => {
    haptics.light();
    onPress?.();
  };
  return <Touchable href={href} onPress={press} style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderTopColor: colors.litEdge,
    borderBottomColor: colors.shadedEdge,
    boxShadow: shadows.card,
  },
});
