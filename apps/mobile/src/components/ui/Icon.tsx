import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tint, type ColorName, type Tone } from '@/constants/theme';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'accent', size = 44, round }: IconTileProps): ReactElement {
  const borderRadius = round ? radii.pill : radii.md;
  return (
    <View
      style={[styles.box, { width: size, height: size, borderRadius, backgroundColor: tint(tone) }]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
