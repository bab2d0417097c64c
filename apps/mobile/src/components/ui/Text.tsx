import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = variant === 'monoLabel' ? 'secondary' : 'text',
  align,
  grow,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        variants[variant],
        styles.text,
        { color: colors[color], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({ ...typography });
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
});
