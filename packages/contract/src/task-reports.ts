import { z } from 'zod';
import { id, instant } from './fields';

// A report is kept exactly as it was typed, half-finished numbers included, so that nothing in it
// can hold up a completion. The rules package says what each value means.

export const reportLimits = { short: 100, note: 500, long: 2000, entries: 50, rows: 200 } as const;

// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\p{Surrogate}]/gu;

const typed = (max: number) =>
  z
    .string()
    .max(max)
    .overwrite((value) => value.replace(UNSTORABLE, ''));

/** Names a field or a checklist row. A row keeps its key from version to version. */
export const reportKey = z.string().regex(/^[A-Za-z0-9][\w-]{0,39}$/);

const keyed = <Value extends z.ZodType>(value: Value, limit: number) =>
  z.record(reportKey, value).refine((values) => Object.keys(values).length <= limit, {
    message: 'validation.tooMany',
    params: { limit },
  });

/** The id of the checklist that a task type has until an administrator edits it. */
export const BUILT_IN_CHECKLIST = 'built-in';
export const checklistId = z.union([id, z.literal(BUILT_IN_CHECKLIST)]);

export const finalStates = ['running', 'restricted', 'stopped'] as const;

export const checkStates = ['ok', 'adjusted', 'failed', 'not_applicable'] as const;
export type CheckState = (typeof checkStates)[number];

const rowEntrySchema = z.object({
  /** A measurement's verdict is computed, so only `not_applicable` counts for one. */
  state: z.enum(checkStates).optional(),
  found: typed(reportLimits.short).optional(),
  left: typed(reportLimits.short).optional(),
  note: typed(reportLimits.note).optional(),
  /** The order that was asked for because this row failed. */
  followUpId: id.optional(),
});
export type RowEntry = z.infer<typeof rowEntrySchema>;

const listEntrySchema = keyed(typed(reportLimits.note), 10);
export type ListEntry = z.infer<typeof listEntrySchema>;

export const taskReportSchema = z.object({
  format: z.literal(1).default(1),
  /** The checklist version that was filled in; by default, the order's. */
  checklistId: checklistId.optional(),
  editedAt: instant.optional(),
  hourMeter: typed(reportLimits.short).optional(),
  finalState: z.enum(finalStates).optional(),
  /** The task type's own single values, by field key. */
  fields: keyed(typed(reportLimits.long), 30).default({}),
  /** Its tables, such as attendees or replaced components. */
  lists: keyed(z.array(listEntrySchema).max(reportLimits.entries), 5).default({}),
  rows: keyed(rowEntrySchema, reportLimits.rows).default({}),
});
export type TaskReport = z.infer<typeof taskReportSchema>;
