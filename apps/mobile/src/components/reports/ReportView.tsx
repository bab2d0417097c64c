import type { FilledReport } from '@after-sales/contract';
import {
  presentReport,
  type PresentedReport,
  type PresentedRow,
  type PresentedValue,
} from '@after-sales/rules';
import { Fragment, type ReactElement } from 'react';
import { Card, Divider, FactRow, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useLanguageStore } from '@/stores/language.store';
import { reportTones } from './report-looks';
import { TallyBadges, VerdictBadge } from './Verdicts';

interface FactProps {
  label: string;
  value: PresentedValue;
  wide?: boolean;
}

function Fact({ label, value: { text, tone }, wide }: FactProps): ReactElement {
  if (!wide) return <FactRow label={label} value={text} color={tone && reportTones[tone]} />;
  return (
    <Stack gap="xs">
      <Text variant="monoLabel">{label}</Text>
      <Text selectable variant="small">
        {text}
      </Text>
    </Stack>
  );
}

/** A phone has no room for a table, so each entry is its first cell with the others below. */
function Entries({ title, columns, rows }: PresentedReport['tables'][number]): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {rows.map(([first, ...others], index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Stack gap="xs">
              <Text selectable variant="label">
                {first?.text || '—'}
              </Text>
              {others.map(
                (value, at) =>
                  value.text !== '' && <Fact key={at} label={columns[at + 1] ?? ''} value={value} />
              )}
            </Stack>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const READINGS = ['limits', 'previous', 'found', 'left'] as const;

function ResultRow({ row }: { row: PresentedRow }): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs">
      <Row>
        <Text grow variant="small">
          {row.label}
        </Text>
        <VerdictBadge verdict={row.verdict} />
      </Row>
      {row.kind === 'measurement' && (
        <Row wrap gap="lg">
          {READINGS.filter((column) => row[column] !== '').map((column) => (
            <Stack key={column} gap="none">
              <Text variant="caption" color="secondary">
                {t(`task.column.${column}`)}
              </Text>
              <Text variant="mono">{row[column]}</Text>
            </Stack>
          ))}
        </Row>
      )}
      {row.note !== null && (
        <Text selectable variant="small" color="secondary">
          {row.note}
        </Text>
      )}
    </Stack>
  );
}

interface ReportViewProps {
  filled: FilledReport;
  /** Leaves out the checks that passed or were skipped, which the counts stand for. */
  brief?: boolean;
}

const isNoteworthy = ({ verdict, note, found, left }: PresentedRow): boolean =>
  verdict === 'adjusted' || verdict === 'failed' || Boolean(note ?? (found || left));

export function ReportView({ filled, brief = false }: ReportViewProps): ReactElement {
  const t = useT();
  const language = useLanguageStore((state) => state.language);
  const report = presentReport(filled, { t, language, formats: useFormats() });
  const groups = report.groups
    .map(({ title, rows }) => ({ title, rows: brief ? rows.filter(isNoteworthy) : rows }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <Stack>
      {report.facts.length > 0 && (
        <Card>
          {report.facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Card>
      )}
      {report.tables.map((table) => (
        <Entries key={table.title} {...table} />
      ))}
      {report.groups.length > 0 && (
        <>
          <SectionHeading title={report.checklistName} />
          <TallyBadges tally={report.tally} />
        </>
      )}
      {groups.map(({ title, rows }, index) => (
        <Card key={index}>
          <Text variant="strong" heading={3}>
            {title}
          </Text>
          {rows.map((row) => (
            <Fragment key={row.key}>
              <Divider />
              <ResultRow row={row} />
            </Fragment>
          ))}
        </Card>
      ))}
    </Stack>
  );
}
