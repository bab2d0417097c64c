import {
  reportLimits,
  type ChecklistRow,
  type FilledReport,
  type Measurement,
  type RowEntry,
} from '@after-sales/contract';
import {
  finalValue,
  isUnreadableNumber,
  labelIn,
  limitsText,
  nextCheckState,
  verdictOf,
  withUnit,
} from '@after-sales/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextBox } from '@/components/forms';
import type { OrderProps } from '@/components/orders/order.utils';
import { Chip, Row, Stack, Text, Touchable } from '@/components/ui';
import { radii, sizes, space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { haptics } from '@/lib/haptics';
import { useLanguageStore } from '@/stores/language.store';
import { VerdictBadge } from '../Verdicts';
import { FollowUpOffer } from './FollowUpOffer';
import { NumberBox } from './NumberBox';
import type { EditReport } from './useReportEditor';

interface ReadingsProps {
  row: Measurement;
  entry: RowEntry | undefined;
  previous: FilledReport['previous'][string] | undefined;
  set: (changes: RowEntry) => void;
}

function Readings({ row, entry, previous, set }: ReadingsProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const skipped = entry?.state === 'not_applicable';
  const canBeNegative = row.min == null || row.min.startsWith('-');
  return (
    <>
      <Row>
        <Stack grow gap="none">
          <Text variant="mono">{limitsText(row)}</Text>
          {previous && (
            <Text variant="caption" color="secondary">
              {t('taskReport.lastValue', {
                value: withUnit(previous.value, row.unit),
                date: formats.day(previous.at),
              })}
            </Text>
          )}
        </Stack>
        <Chip
          tone="slate"
          label={t('taskReport.skip')}
          selected={skipped}
          onPress={() => set({ state: skipped ? undefined : 'not_applicable' })}
        />
      </Row>
      {!skipped && (
        <Row gap="md" align="flex-start">
          {(['found', 'left'] as const).map((moment) => (
            <Stack key={moment} grow>
              <NumberBox
                label={t(`task.column.${moment}`)}
                keypad={canBeNegative ? 'signed' : 'decimal'}
                placeholder={row.unit}
                maxLength={20}
                value={entry?.[moment]}
                error={isUnreadableNumber(entry?.[moment]) ? t('validation.number') : undefined}
                onChange={(value) => set({ [moment]: value })}
              />
            </Stack>
          ))}
        </Row>
      )}
    </>
  );
}

interface RowInputProps extends OrderProps, Pick<ReadingsProps, 'entry' | 'previous'> {
  row: ChecklistRow;
  edit: EditReport;
}

export const RowInput = memo(function RowInput({
  order,
  row,
  entry,
  previous,
  edit,
}: RowInputProps): ReactElement {
  const t = useT();
  const label = labelIn(
    row.label,
    useLanguageStore((state) => state.language)
  );
  const verdict = verdictOf(row, entry);
  const set = (changes: RowEntry): void =>
    edit(({ rows }) => ({ rows: { ...rows, [row.key]: { ...rows[row.key], ...changes } } }));
  const cycle = (): void => {
    haptics.light();
    set({ state: nextCheckState(entry?.state) });
  };
  const heading = (
    <>
      <Text grow>{label}</Text>
      <VerdictBadge verdict={verdict} />
    </>
  );
  const measured = row.kind === 'measurement' && `${finalValue(entry)} (${limitsText(row)})`;
  // A note that was typed stays in view, since it will be printed.
  const hasNote = verdict === 'adjusted' || verdict === 'failed' || entry?.note !== undefined;
  return (
    <Stack role="group" aria-label={label} gap="sm">
      {row.kind === 'check' ? (
        <Touchable accessibilityHint={t('taskReport.tapHint')} onPress={cycle} style={styles.check}>
          {heading}
        </Touchable>
      ) : (
        <>
          <Row>{heading}</Row>
          <Readings {...{ row, entry, previous, set }} />
        </>
      )}
      {hasNote && (
        <TextBox
          label={t('taskReport.note')}
          maxLength={reportLimits.note}
          value={entry?.note}
          onChange={(note) => set({ note })}
        />
      )}
      {verdict === 'failed' && (
        <FollowUpOffer
          order={order}
          description={[
            t('taskReport.followUpText', { label, number: order.number }),
            measured,
            entry?.note,
          ]
            .filter(Boolean)
            .join('\n')}
          followUpId={entry?.followUpId}
          onAsked={(followUpId) => set({ followUpId })}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  check: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.sm,
  },
});
