import type { FilledReport } from '@after-sales/contract';
import type { Wording } from '@after-sales/locales';
import { presentReport, type PresentedRow } from '@after-sales/rules';
import { section, tableOf, type Block, type Column } from '../../core/pdf';

/** The group's name heads its first column. Only a group with measurements has their columns. */
function groupBlocks(title: string, rows: PresentedRow[], { t }: Wording): Block[] {
  const readings = (['limits', 'previous', 'found', 'left'] as const).filter((name) =>
    rows.some((row) => (name === 'previous' ? row.previous : row.kind === 'measurement'))
  );
  const columns = readings.map((name): Column => ({
    title: t(`task.column.${name}`),
    width: name === 'limits' ? 17 : 11,
    align: 'right',
  }));
  const rest = columns.reduce((width, column) => width - column.width, 85);
  return tableOf(
    [
      { title, width: rest },
      ...columns,
      { title: t('task.column.result'), width: 15, align: 'right' },
    ],
    rows.map((row) => [
      { text: row.label, note: row.note },
      ...readings.map((name) => row[name]),
      { ...row.result, bold: row.result.tone !== 'muted' },
    ])
  );
}

export function reportBlocks(report: FilledReport, wording: Wording): Block[] {
  const { t } = wording;
  const { facts, tables, groups, summary, checklistName } = presentReport(report, wording);
  const checks = groups.flatMap(({ title, rows }) => groupBlocks(title, rows, wording));
  const tally: Block = { kind: 'paragraph', text: { text: summary, note: checklistName } };
  return [
    ...section(t('record.findings'), facts.length > 0 ? [{ kind: 'facts', facts }] : []),
    ...tables.flatMap(({ title, columns, rows }) =>
      section(
        title,
        tableOf(
          columns.map((column, at) => ({ title: column, width: at === 0 ? 5 : 2 })),
          rows
        )
      )
    ),
    ...section(t('record.checks'), checks.length > 0 ? [tally, ...checks] : []),
  ];
}
