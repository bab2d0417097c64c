import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size < 56 ? 'label' : 'title'}>{initial.toUpperCase()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandShade,
  },
});
