import {
  importFields,
  requiredImportFields,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
  type Language,
} from '@after-sales/contract';
import { describeIssue, translators, type Translate } from '@after-sales/locales';
import type { z } from 'zod';
import { packBatches, type Batch } from './batches';
import { cellReaderFor, type CellReader } from './reading/cells';
import { mapColumns, type Mapping } from './reading/headings';
import { UnusableFile, type SheetRow } from './reading/sheets';
import { readTable } from './reading/table';
import { rowSchemas, SHOWN_ERRORS, type Row, type RowError, type RowValues } from './row-schemas';

const QUOTED_LENGTH = 40;

interface Input<Kind extends ImportKind> {
  kind: Kind;
  bytes: Uint8Array;
  options: ImportOptions;
  language: Language;
}

interface CheckedFile<Values> {
  batches: Batch<Row<Values>>[];
  errors: RowError[];
  errorCount: number;
  layout: Pick<ImportReport, 'columns' | 'mapping' | 'questions' | 'totalsRow'>;
}

function checkRow<Values>(
  { row, cells, problem }: SheetRow,
  schema: z.ZodType<Values>,
  { mapping, reader, t }: { mapping: Mapping; reader: CellReader; t: Translate }
): Row<Values> | RowError {
  if (problem) return { row, message: t(problem) };
  const input: Partial<Record<ImportField, unknown>> = {};
  const problems = new Map<unknown, string>();
  for (const [field, column] of mapping) {
    const reading = reader.read(field, cells[column] ?? '');
    if (reading.problem) problems.set(field, t(reading.problem));
    else if (reading.value !== undefined) input[field] = reading.value;
  }
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success && problems.size === 0) return { row, values: parsed.data };

  for (const issue of parsed.error?.issues ?? []) {
    if (!problems.has(issue.path[0])) problems.set(issue.path[0], describeIssue(issue, t));
  }
  const causes = [...mapping].flatMap(([name, column]) => {
    const problem = problems.get(name);
    if (!problem) return [];
    const value = String(cells[column] ?? '').slice(0, QUOTED_LENGTH);
    const field = t(`import.field.${name}`);
    return t(value ? 'import.row.cell' : 'import.row.blank', { field, value, problem });
  });
  return { row, message: causes.join(' ') };
}

function checkFile<Kind extends ImportKind>(input: Input<Kind>): CheckedFile<RowValues[Kind]> {
  const { kind, options } = input;
  const t = translators[input.language];
  const table = readTable(Buffer.from(input.bytes), kind, options);
  const mapping = mapColumns(kind, table.columns, options.mapping);
  const reader = cellReaderFor(table.rows, mapping, options);
  const missing = requiredImportFields[kind]
    .filter((field) => !mapping.has(field))
    .map((field) => ({
      row: table.headingRow,
      message: t('import.row.noColumn', { field: t(`import.field.${field}`) }),
    }));
  const checked =
    missing.length > 0
      ? missing
      : table.rows.map((row) => checkRow(row, rowSchemas[kind], { mapping, reader, t }));
  const fields: readonly ImportField[] = importFields[kind];
  const errors = checked.filter((row) => 'message' in row);
  return {
    batches: packBatches(checked.filter((row) => 'values' in row)),
    errors: errors.slice(0, SHOWN_ERRORS),
    errorCount: errors.length,
    layout: {
      columns: table.columns,
      totalsRow: table.totalsRow,
      mapping: Object.fromEntries(fields.map((field) => [field, mapping.get(field) ?? null])),
      questions: [...table.questions, ...reader.questions].filter(
        ({ choices }) => choices.length > 1
      ),
    },
  };
}

/** Turns a file into checked rows. A refusal is returned, as a thrown one would lose its fields. */
export default function readImport<Kind extends ImportKind>(
  input: Input<Kind>
): CheckedFile<RowValues[Kind]> | Pick<UnusableFile, 'code' | 'field' | 'reason'> {
  try {
    return checkFile(input);
  } catch (error) {
    if (!(error instanceof UnusableFile)) throw error;
    return { code: error.code, field: error.field, reason: error.reason };
  }
}
