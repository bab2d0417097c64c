import { openStatuses, orderRoutes } from '@after-sales/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { DispatchHost, useDispatch } from '@/components/orders/DispatchButton';
import { NewOrderButton } from '@/components/orders/NewOrderButton';
import { Chip, ChipRow, Dot, EmptyState, Row, Text } from '@/components/ui';
import { statusLooks } from '@/constants/order-looks';
import { colors, radii, space } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useShortcut } from '@/hooks/useShortcut';
import { useT } from '@/hooks/useT';
import { refreshQueries } from '@/lib/query-client';
import { TileList } from './TileList';
import { useFreshOrders, useOrdersIn } from './useOrdersIn';

function DeskBoard(): ReactElement {
  const t = useT();
  const counts = useApiQuery(orderRoutes.counts).data?.byStatus;
  const dispatch = useDispatch();
  const [first] = [...useFreshOrders(), ...useOrdersIn('new').items];
  useShortcut(
    'd',
    useCallback(() => first && dispatch(first), [first, dispatch])
  );
  return (
    <Screen
      width="full"
      scroll={false}
      title={t('board.title')}
      subtitle={t('board.hint')}
      actions={<NewOrderButton />}
    >
      <ScrollView horizontal contentContainerStyle={styles.board}>
        {openStatuses.map((status) => (
          <View key={status} role="group" aria-label={t(`status.${status}`)} style={styles.column}>
            <Row style={styles.head}>
              <Dot size={8} color={statusLooks[status].tone} />
              <Text grow variant="label" heading={2}>
                {t(`status.${status}`)}
              </Text>
              <Text variant="mono" color="secondary">
                {counts?.[status]}
              </Text>
            </Row>
            <ScrollView contentContainerStyle={styles.tiles}>
              <TileList
                status={status}
                empty={
                  <Text variant="small" color="muted" align="center">
                    {t('board.empty')}
                  </Text>
                }
              />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

/** One column at a time. */
function PhoneBoard(): ReactElement {
  const t = useT();
  const counts = useApiQuery(orderRoutes.counts).data?.byStatus;
  const params = useLocalSearchParams<{ status?: string }>();
  const shown = openStatuses.find((status) => status === params.status) ?? 'new';
  return (
    <Screen title={t('board.title')} onRefresh={refreshQueries}>
      <ChipRow role="radiogroup" label={t('field.status')}>
        {openStatuses.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`status.${status}`)}
            tone={statusLooks[status].tone}
            count={counts?.[status]}
            selected={status === shown}
            onPress={() => router.setParams({ status })}
          />
        ))}
      </ChipRow>
      <TileList
        key={shown}
        status={shown}
        empty={
          <EmptyState
            icon={statusLooks[shown].icon}
            title={t('board.empty')}
            action={{ label: t('orders.new'), icon: 'add', href: '/orders/new' }}
          />
        }
      />
    </Screen>
  );
}

export function Board(): ReactElement {
  return <DispatchHost>{useIsDesk() ? <DeskBoard /> : <PhoneBoard />}</DispatchHost>;
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.lg },
  column: { flexGrow: 1, width: 184, borderRadius: radii.lg, backgroundColor: colors.hover },
  head: { padding: space.md },
  tiles: { gap: space.sm, padding: space.xs, paddingBottom: space.md },
});
