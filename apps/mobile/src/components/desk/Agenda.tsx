import { calendarDate } from '@after-sales/contract';
import { plusDays } from '@after-sales/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { DispatchHost } from '@/components/orders/DispatchButton';
import { NoEngineers } from '@/components/orders/steps/DispatchSheet';
import { Button, IconButton, Notice, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { refreshQueries } from '@/lib/query-client';
import { DayStrip } from './DayStrip';
import { OrderTile } from './OrderTile';
import { UnassignedQueue } from './UnassignedQueue';
import { useWeekPlan, weekOf, type EngineerWeek } from './useWeekPlan';
import { WeekGrid } from './WeekGrid';

function DayPlan({ day, engineers }: { day: string; engineers: EngineerWeek[] }): ReactElement {
  const t = useT();
  const plans = engineers.map((engineer) => ({
    ...engineer,
    orders: engineer.orders.filter((order) => order.plannedDate === day),
  }));
  const busy = plans.filter(({ orders }) => orders.length > 0);
  const names = plans.flatMap(({ name, orders }) => (orders.length > 0 ? [] : [name])).join(', ');
  return (
    <>
      {busy.length === 0 && (
        <Text variant="small" color="secondary">
          {t('agenda.nothingPlanned')}
        </Text>
      )}
      {busy.map(({ id, name, orders }) => (
        <Fragment key={id}>
          <SectionHeading title={name} />
          {orders.map((order) => (
            <OrderTile key={order.id} order={order} withStatus />
          ))}
        </Fragment>
      ))}
      {names !== '' && <Notice tone="success" message={t('agenda.free', { names })} />}
    </>
  );
}

export function Agenda(): ReactElement {
  const t = useT();
  const desk = useIsDesk();
  const today = useToday();
  const formats = useFormats();
  const day = calendarDate.safeParse(useLocalSearchParams().day).data ?? today;
  const show = (date: string): void => router.setParams({ day: date });
  const week = weekOf(day);
  const plan = useWeekPlan(week);
  return (
    <DispatchHost day={day > today ? day : undefined}>
      <Screen
        width="full"
        title={t('agenda.title')}
        subtitle={formats.date(day)}
        onRefresh={refreshQueries}
        actions={
          <Row gap="none">
            <IconButton
              icon="chevron-back"
              label={t('agenda.previous')}
              onPress={() => show(plusDays(day, -7))}
            />
            <Button
              compact
              variant="ghost"
              label={t('dispatch.today')}
              onPress={() => show(today)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('agenda.next')}
              onPress={() => show(plusDays(day, 7))}
            />
          </Row>
        }
      >
        <Stack gap="lg" style={desk && styles.sideBySide}>
          <Stack style={desk && styles.week}>
            <DayStrip week={week} day={day} onChange={show} engineers={plan.data} />
            <QueryState query={plan}>
              {(engineers) => {
                if (engineers.length === 0) return <NoEngineers />;
                if (desk) return <WeekGrid week={week} day={day} engineers={engineers} />;
                return <DayPlan day={day} engineers={engineers} />;
              }}
            </QueryState>
          </Stack>
          <View style={desk && styles.queue}>
            <UnassignedQueue limit={10} />
          </View>
        </Stack>
      </Screen>
    </DispatchHost>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  week: { flexGrow: 100, flexShrink: 1, flexBasis: 600 },
  queue: { flexGrow: 1, flexBasis: 230 },
});
