import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, shadows, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { haptics } from '@/lib/haptics';
import { tabsOf } from './destinations';

const INSET = 10;
const HEIGHT = 60;

/** The height that the bar covers, above the home indicator's. */
export const TAB_BAR_CLEARANCE = HEIGHT + INSET;

export function TabBar(): ReactElement {
  const t = useT();
  const pathname = usePathname();
  const tabs = tabsOf(useAccount().user.role);
  const bottom = useSafeAreaInsets().bottom + INSET;
  const current = tabs.some(({ href }) => href === pathname) ? pathname : '/more';
  const offersNewOrder = useCan()('order.manage') && ['/', '/orders'].includes(pathname);
  return (
    <View role="navigation" aria-label={t('nav.main')} style={[styles.dock, { bottom }]}>
      {offersNewOrder && (
        <Touchable
          href="/orders/new"
          aria-label={t('nav.newOrder')}
          onPress={haptics.medium}
          style={styles.action}
        >
          <Icon name="add" size={28} color="text" />
        </Touchable>
      )}
      <View style={styles.bar}>
        {tabs.map(({ href, label, icon }) => (
          <Touchable
            key={href}
            href={href}
            aria-current={href === current ? 'page' : undefined}
            onPress={haptics.light}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={href === current ? 'text' : 'secondary'} />
            <Text
              variant="caption"
              color={href === current ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(label)}
            </Text>
            <View style={[styles.line, href === current && styles.lit]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    gap: space.md,
    pointerEvents: 'box-none',
  },
  action: {
    alignSelf: 'flex-end',
    width: 56,
    height: 56,
    marginRight: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
  bar: {
    height: HEIGHT,
    flexDirection: 'row',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.litEdge,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: space.xs,
    borderRadius: 22,
  },
  line: { width: 28, height: 3, borderRadius: radii.pill },
  lit: { backgroundColor: colors.brand, boxShadow: shadows.glow },
});
