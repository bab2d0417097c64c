import { z } from 'zod';
import type { Action } from './actions';
import { flag, text } from './fields';
import { route } from './route';

export const IMPORT_MAX_BYTES = 20 * 1024 * 1024;
export const IMPORT_MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 100_000;
export const IMPORT_MAX_COLUMNS = 200;

export const importKinds = ['customers', 'equipment', 'parts', 'fault-entries'] as const;
export type ImportKind = (typeof importKinds)[number];

/** The columns of each list, in the order in which it is exported. */
export const importFields = {
  customers: ['name', 'contactName', 'contactPhone', 'address', 'active', 'recordId'],
  equipment: [
    'serialNo',
    'model',
    'customer',
    'location',
    'installDate',
    'warrantyEnd',
    'maintenanceIntervalDays',
    'lastMaintenanceDate',
    'inspectionIntervalDays',
    'lastInspectionDate',
    'active',
  ],
  parts: ['code', 'name', 'category', 'unit', 'unitPrice', 'stock', 'minStock', 'active'],
  'fault-entries': ['model', 'symptom', 'cause', 'fix', 'tags', 'recordId'],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField<Kind extends ImportKind = ImportKind> = (typeof importFields)[Kind][number];

export const requiredImportFields: Record<ImportKind, readonly ImportField[]> = {
  customers: ['name'],
  equipment: ['serialNo', 'model', 'customer'],
  parts: ['code', 'name'],
  'fault-entries': ['symptom', 'cause', 'fix'],
};

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];
export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

function parseJson(typed: string): unknown {
  try {
    return JSON.parse(typed);
  } catch {
    return typed;
  }
}

/** Sent in the query, or as fields of the multipart form. */
export const importOptionsSchema = z.object({
  dryRun: flag.default(false),
  sheet: z.string().max(100).optional(),
  encoding: text(1, 40).optional(),
  dateOrder: z.string().toLowerCase().pipe(z.enum(dateOrders)).optional(),
  decimalMark: z.string().pipe(z.enum(decimalMarks)).optional(),
  mapping: z
    .string()
    .max(4000)
    .describe("JSON: for each field, a heading, a column's index from 0, or null to skip it")
    .transform(parseJson)
    .pipe(z.record(z.string(), z.union([z.int().min(0), z.string(), z.null()])))
    .optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const importQuestionSchema = z.object({
  /** The option that answers it. */
  option: z.enum(['sheet', 'encoding', 'dateOrder', 'decimalMark']),
  /** The answer in force, whether given or read from the file. */
  answer: z.string().nullable(),
  /** The file does not settle it, and no answer was given. */
  open: z.boolean(),
  /** Each answer, with what a value from the file would then read as. */
  choices: z.array(z.object({ value: z.string(), example: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const importReportSchema = z.object({
  saved: z.boolean(),
  /** In a dry run, the good rows that would be created or updated. */
  created: z.int(),
  updated: z.int(),
  /** The first thousand of `errorCount`. Rows are numbered as a spreadsheet shows them. */
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
  errorCount: z.int(),
  /** The customers or categories that the rows name and that did not exist. */
  alsoCreated: z.object({ count: z.int(), names: z.array(z.string()) }),
  /** A closing row of totals, which is no record. */
  totalsRow: z.int().nullable(),
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  /** For each field, its index in `columns`. */
  mapping: z.record(z.string(), z.int().nullable()),
  questions: z.array(importQuestionSchema),
  /** The first good rows as they were understood. */
  preview: z.array(
    z.object({ row: z.int(), exists: z.boolean(), values: z.record(z.string(), z.unknown()) })
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importRoute = <const Access extends Action>(kind: ImportKind, access: Access) =>
  route({
    method: 'POST',
    path: `/imports/${kind}`,
    access,
    summary: `Import ${kind} from the multipart \`file\`: CSV, XLSX or XLS. All rows or none`,
    query: importOptionsSchema,
    multipart: true,
    reply: importReportSchema,
  });

export const importRoutes = {
  customers: importRoute('customers', 'customer.edit'),
  equipment: importRoute('equipment', 'equipment.edit'),
  parts: importRoute('parts', 'part.edit'),
  'fault-entries': importRoute('fault-entries', 'knowledge.edit'),
};

const exportRoute = <const Access extends Action>(kind: ImportKind, access: Access) =>
  route({
    method: 'GET',
    path: `/exports/${kind}`,
    access,
    summary: `Export all ${kind} in the form that is imported`,
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    produces: 'file',
  });

export const listExportRoutes = {
  customers: exportRoute('customers', 'customer.read'),
  equipment: exportRoute('equipment', 'equipment.edit'),
  parts: exportRoute('parts', 'stock.read'),
  'fault-entries': exportRoute('fault-entries', 'knowledge.edit'),
};
