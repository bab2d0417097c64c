import { dotted } from '@after-sales/locales';
import { visitMilliseconds, visitMinutes, visitsOf, type Visit } from '@after-sales/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Dot, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { tint } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { type OrderProps } from '../order.utils';

function Clock({ visit }: { visit: Visit }): ReactElement {
  const seconds = Math.floor(visitMilliseconds(visit, useNow(1000)) / 1000);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return (
    <Text role="timer" variant="title" style={styles.clock}>
      {parts.map((part) => String(part).padStart(2, '0')).join(':')}
    </Text>
  );
}

/** The visit under way, with the button that ends it. */
export function TimerCard({ order, stop }: OrderProps & { stop: ReactNode }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const visit = visitsOf(order.events).at(-1);
  if (!order.checkedInAt || !visit) return null;
  const time = formats.time(visit.start);
  return (
    <Card style={styles.running}>
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Row>
            <Dot size={8} color="success" />
            <Text variant="small" color="success">
              {t(visit.remote ? 'order.visit.remoteSince' : 'order.visit.onSite', { time })}
            </Text>
          </Row>
          <Clock visit={visit} />
        </Stack>
        {stop}
      </Row>
    </Card>
  );
}

export function PastVisits({ order }: OrderProps): ReactElement | null {
  const t = useT();
  const now = useNow();
  const formats = useFormats();
  const visits = visitsOf(order.events).filter((visit) => visit.end);
  if (visits.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('order.visits')} />
      <Card>
        {visits.map((visit) => {
          const minutes = visitMinutes(visit, now);
          return (
            <Row key={visit.id}>
              <Text grow variant="small" color="secondary">
                {dotted(formats.dateTime(visit.start), visit.remote && t('order.visit.remote'))}
              </Text>
              <Text variant="mono">
                {t('order.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })}
              </Text>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  running: { backgroundColor: tint('success', 0.08) },
  clock: { fontVariant: ['tabular-nums'], fontWeight: '800' },
});
