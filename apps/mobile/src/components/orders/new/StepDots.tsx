import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';

export function StepDots({ labels, current }: { labels: string[]; current: number }): ReactElement {
  return (
    <Row align="flex-start">
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.line, index <= current && styles.done]} />}
          <Stack align="center" gap="xs">
            <View
              style={[
                styles.circle,
                index === current && styles.current,
                index < current && styles.done,
              ]}
            >
              {index < current ? (
                <Icon name="checkmark" size={16} color="text" />
              ) : (
                <Text variant="label">{index + 1}</Text>
              )}
            </View>
            <Text variant="caption" color={index === current ? 'text' : 'secondary'}>
              {label}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 2, marginTop: 13, backgroundColor: colors.border },
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  current: { borderColor: colors.accent },
  done: { borderColor: colors.brand, backgroundColor: colors.brand },
});
