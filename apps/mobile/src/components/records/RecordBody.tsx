import type { ServiceRecord, Snapshot } from '@after-sales/contract';
import { dotted, labelled, recordFacts, unsignedText } from '@after-sales/locales';
import { durationText, visitMinutes } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/media';
import { Timeline } from '@/components/orders/detail/Timeline';
import { ReportView } from '@/components/reports/ReportView';
import { Button, Card, Columns, Notice, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { Annexes } from './Annexes';
import { Facts } from './Facts';
import { Seal } from './Seal';
import { useWording } from './useWording';

/** Lines with a quantity at their right, under a heading; nothing if there are none. */
function Tally({
  title,
  lines,
}: {
  title: string;
  lines: [string, string][];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {lines.map(([name, quantity], index) => (
          <Row key={index} align="flex-start" gap="md">
            <Text variant="small" grow>
              {name}
            </Text>
            <Text variant="mono">{quantity}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

function SignOff({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const t = useT();
  const { signatureKey, signerName } = snapshot;
  return (
    <>
      <SectionHeading title={t('record.signature')} />
      <Card>
        {signatureKey ? (
          <View style={styles.signature}>
            <StoredImage fileKey={signatureKey} label={t('record.signature')} />
          </View>
        ) : (
          <Text color="secondary">{unsignedText(snapshot, t)}</Text>
        )}
        {signerName !== null && <Text variant="strong">{signerName}</Text>}
      </Card>
    </>
  );
}

export function RecordBody({ record }: { record: ServiceRecord }): ReactElement {
  const { snapshot, equipmentId } = record;
  const { description, resolution, completedAt } = snapshot;
  const wording = useWording(snapshot);
  const { t, formats } = wording;
  const work = labelled(
    [t('record.request'), description, true],
    [t('field.resolution'), resolution, true]
  );
  return (
    <>
      {record.annexes.some(({ kind }) => kind === 'correction') && (
        <Notice tone="warning" message={t('record.corrected')} />
      )}
      <Columns minWidth={380} gap="xl">
        <Stack gap="lg">
          <SectionHeading title={t('record.details')} />
          <Card>
            <Facts facts={recordFacts(snapshot, wording)} />
            <Row wrap>
              <Button
                compact
                grow
                variant="ghost"
                icon="clipboard-outline"
                label={t('field.order')}
                href={`/orders/${record.id}`}
              />
              {equipmentId !== null && (
                <Button
                  compact
                  grow
                  variant="ghost"
                  icon="time-outline"
                  label={t('history.title')}
                  href={`/equipment/${equipmentId}`}
                />
              )}
            </Row>
          </Card>
          <Card gap="lg">
            <Facts facts={work} />
          </Card>
          <ReportView filled={snapshot.report} />
          <Tally
            title={t('record.parts')}
            lines={snapshot.parts.map(({ code, name, quantity, unit }) => [
              dotted(code, name),
              `${quantity} ${unit}`,
            ])}
          />
          <SignOff snapshot={snapshot} />
        </Stack>
        <Stack gap="lg">
          <Annexes record={record} />
          <Tally
            title={t('record.visits')}
            lines={snapshot.visits.map((visit) => [
              dotted(
                t(visit.remote ? 'record.remote' : 'record.onSite'),
                formats.dateTime(visit.start)
              ),
              durationText(visitMinutes(visit, new Date(completedAt)), t),
            ])}
          />
          <Timeline order={{ description, resolution, rating: null, events: snapshot.timeline }} />
          <Seal record={record} />
        </Stack>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  signature: {
    height: 140,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
});
