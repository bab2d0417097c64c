import type { EventKind, Order } from '@after-sales/contract';
import { dotted, eventTitle } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoRow } from '@/components/media';
import { Badge, Card, Dot, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { colors, space, type Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import type { LocalEvent } from '@/lib/offline/order-preview';

const eventTones: Record<EventKind, Tone> = {
  created: 'warning',
  dispatched: 'info',
  accepted: 'violet',
  declined: 'error',
  check_in: 'cyan',
  check_out: 'slate',
  progress: 'orange',
  note: 'slate',
  completed: 'success',
  rated: 'emerald',
  cancelled: 'error',
  settled: 'slate',
};

function EventMarks({ event }: { event: LocalEvent }): ReactElement | null {
  const t = useT();
  const { waiting, internal, locationFlag, lat, lng } = event;
  const position = lat != null && lng != null ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;
  if (!waiting && !internal && !locationFlag && !position) return null;
  return (
    <Row wrap gap="xs">
      {waiting && <Badge tone="warning" icon="cloud-upload-outline" label={t('order.waiting')} />}
      {internal && <Badge icon="lock-closed-outline" label={t('order.internal')} />}
      {position !== null && <Badge tone="cyan" icon="location-outline" label={position} />}
      {locationFlag && <Badge tone="warning" label={t(`order.location.${locationFlag}`)} />}
    </Row>
  );
}

interface EventRowProps {
  event: LocalEvent;
  /** The event's text is shown elsewhere on the screen. */
  repeats: boolean;
  last: boolean;
}

function EventRow({ event, repeats, last }: EventRowProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { plannedDate, deviceAt } = event;
  const assignment = dotted(
    event.assigneeName,
    plannedDate && t('order.planned', { date: formats.date(plannedDate) })
  );
  return (
    <Row role="listitem" gap="md" align="stretch">
      <View style={styles.rail}>
        <Dot size={10} color={eventTones[event.kind]} />
        {!last && <View style={styles.line} />}
      </View>
      <Stack grow gap="xs" style={!last && styles.spaced}>
        <Text variant="label">{eventTitle(event, t)}</Text>
        <Text variant="caption" color="muted" selectable>
          {dotted(
            formats.dateTime(event.at),
            event.userName ?? event.contactName,
            event.contactPhone
          )}
        </Text>
        {assignment !== '' && <Text variant="small">{assignment}</Text>}
        {Boolean(event.text) && !repeats && (
          <Text variant="small" selectable>
            {event.text}
          </Text>
        )}
        <PhotoRow fileKeys={event.photoKeys} />
        <EventMarks event={event} />
        {event.clockSuspect && deviceAt && (
          <Text variant="caption" color="warning">
            {t('order.clockSuspect', {
              device: formats.dateTime(deviceAt),
              received: formats.dateTime(event.receivedAt),
            })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

interface TimelineProps {
  order: Pick<Order, 'description' | 'resolution' | 'rating'> & { events: readonly LocalEvent[] };
}

/** Newest first, so that what was just done is the first thing read. */
export function Timeline({ order }: TimelineProps): ReactElement {
  const t = useT();
  const shownAbove: Partial<Record<EventKind, string | null>> = {
    created: order.description,
    completed: order.resolution,
    rated: order.rating?.comment,
  };
  const events = [...order.events].reverse();
  return (
    <>
      <SectionHeading title={t('order.timeline')} />
      <Card role="list" aria-label={t('order.timeline')} gap="none">
        {events.map((event, index) => (
          <EventRow
            key={event.id}
            event={event}
            repeats={event.text === shownAbove[event.kind]}
            last={index === events.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: space.xs, paddingTop: 5 },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
});
