import { orderRoutes } from '@after-sales/contract';
import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { Bell } from './Bell';
import { isWithin, menuGroups, menuOf, type Destination } from './destinations';

/** In a narrower window the sidebar starts collapsed. */
const ROOMY_WIDTH = 1100;

interface ItemProps {
  destination: Destination;
  collapsed: boolean;
  /** A live count, or a keyboard shortcut. */
  note?: number | string;
}

function Item({ destination: { href, label, icon }, collapsed, note }: ItemProps): ReactElement {
  const t = useT();
  const active = isWithin(usePathname(), href);
  return (
    <Touchable
      href={href}
      aria-label={collapsed ? t(label) : undefined}
      aria-current={active ? 'page' : undefined}
      style={[styles.item, active && styles.active]}
      hoverStyle={!active && styles.hovered}
    >
      {active && <View style={styles.mark} />}
      <Icon name={icon} color={active ? 'accent' : 'secondary'} />
      {!collapsed && (
        <Text grow variant="label" color={active ? 'text' : 'secondary'} numberOfLines={1}>
          {t(label)}
        </Text>
      )}
      {!collapsed && Boolean(note) && <Text variant="monoLabel">{note}</Text>}
    </Touchable>
  );
}

export function Sidebar(): ReactElement {
  const t = useT();
  const { user, organisation } = useAccount();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const [chosen, setChosen] = useState<boolean>();
  const collapsed = chosen ?? isNarrow;
  const counts = useApiQuery(orderRoutes.counts).data;
  const notes: Record<string, ItemProps['note']> = {
    '/orders': counts?.open,
    '/board': counts?.byStatus.new,
    '/search': 'Ctrl K',
  };
  // The bell and the user's card already lead to the other two.
  const groups = menuGroups
    .map((group) =>
      menuOf(user.role, group).filter(({ href }) => !['/notifications', '/settings'].includes(href))
    )
    .filter((items) => items.length > 0);

  return (
    <View
      role="navigation"
      aria-label={t('nav.main')}
      style={[styles.sidebar, collapsed && styles.collapsed]}
    >
      <Row style={styles.edge}>
        {!collapsed && (
          <Text grow variant="label" numberOfLines={2} style={styles.maker}>
            {organisation.name}
          </Text>
        )}
        <Bell />
      </Row>
      <ScrollView>
        {groups.map((items) => (
          <View key={items[0]?.href} style={styles.group}>
            {items.map((item) => (
              <Item
                key={item.href}
                destination={item}
                collapsed={collapsed}
                note={notes[item.href]}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <Row wrap gap="none" style={[styles.edge, styles.foot]}>
        <Touchable
          href="/settings"
          aria-label={`${t('nav.settings')}: ${user.name}`}
          style={styles.user}
          hoverStyle={styles.hovered}
        >
          <Avatar name={user.name} />
          {!collapsed && (
            <Stack grow gap="none">
              <Text variant="label" numberOfLines={1}>
                {user.name}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {t('nav.settings')}
              </Text>
            </Stack>
          )}
        </Touchable>
        <IconButton
          color="secondary"
          icon={collapsed ? 'chevron-forward' : 'chevron-back'}
          label={t(collapsed ? 'nav.expand' : 'nav.collapse')}
          onPress={() => setChosen(!collapsed)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: 240,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  collapsed: { width: 69 },
  edge: { paddingHorizontal: space.md, paddingVertical: space.sm },
  foot: { borderTopWidth: 1, borderTopColor: colors.divider },
  maker: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.brand },
  group: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  item: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.sm,
  },
  active: { backgroundColor: colors.brandTint },
  hovered: { backgroundColor: colors.hover },
  mark: {
    position: 'absolute',
    left: 0,
    width: 3,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  user: {
    flex: 1,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radii.sm,
  },
});
