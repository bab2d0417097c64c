import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import { haptics } from '@/lib/haptics';
import { onKeys } from '@/lib/keys';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the set for screen readers. */
  label?: string;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
  label,
}: SegmentedTabsProps<Value>): ReactElement {
  const views = useRef(new Map<Value, View | null>());
  const current = tabs.findIndex((tab) => tab.value === value);

  const moveTo = (index: number) => (): void => {
    const tab = tabs.at(index % tabs.length);
    if (!tab) return;
    onChange(tab.value);
    views.current.get(tab.value)?.focus();
  };
  const keys = onKeys({
    ArrowLeft: moveTo(current - 1),
    ArrowRight: moveTo(current + 1),
    Home: moveTo(0),
    End: moveTo(-1),
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" aria-label={label} style={styles.list} {...keys}>
        {tabs.map((tab) => {
          const selected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              ref={(view) => void views.current.set(tab.value, view)}
              role="tab"
              aria-selected={selected}
              tabIndex={selected ? 0 : -1}
              onPress={() => {
                haptics.light();
                onChange(tab.value);
              }}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text variant="label" color={selected ? 'text' : 'secondary'} numberOfLines={1}>
                {tab.label}
              </Text>
              {Boolean(tab.count) && (
                <Text variant="caption" color={selected ? 'text' : 'accent'}>
                  {tab.count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', padding: 3 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.brand },
});
