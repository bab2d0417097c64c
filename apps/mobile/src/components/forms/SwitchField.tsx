import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';
import { bound, type InputProps } from './Field';

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchInput({
  label,
  hint,
  error,
  value,
  onChange,
}: InputProps<boolean>): ReactElement {
  const on = value ?? false;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {Boolean(error ?? hint) && (
          <Text variant="small" color={error ? 'error' : 'secondary'}>
            {error ?? hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export const SwitchField = bound(SwitchInput);

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.text },
});
