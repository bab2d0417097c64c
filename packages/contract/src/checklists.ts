import { z } from 'zod';
import { blankable, decimal, id, text } from './fields';
import { orderTypes } from './orders';
import { route } from './route';
import { checklistId, reportKey, reportLimits } from './task-reports';

/** A measured value or a limit. */
export const measure = decimal({ places: 6, min: -1e9, max: 1e9 });

/** One language is enough: readers of the other get that one. */
export const labelSchema = z
  .object({ en: text(0, 200), zh: text(0, 200) })
  .refine(({ en, zh }) => en !== '' || zh !== '', { path: ['en'], message: 'validation.required' });
export type Label = z.infer<typeof labelSchema>;

const row = { key: reportKey, label: labelSchema };

const measurementSchema = z
  .object({
    ...row,
    kind: z.literal('measurement'),
    unit: text(0, 20),
    min: blankable(measure),
    max: blankable(measure),
  })
  .refine(({ min, max }) => min != null || max != null, {
    path: ['max'],
    message: 'checklist.needsLimit',
  })
  .refine(({ min, max }) => min == null || max == null || !(Number(min) > Number(max)), {
    path: ['max'],
    message: 'checklist.limitsReversed',
  });
export type Measurement = z.infer<typeof measurementSchema>;

export const checklistRowSchema = z.discriminatedUnion('kind', [
  z.object({ ...row, kind: z.literal('check') }),
  measurementSchema,
]);
export type ChecklistRow = z.infer<typeof checklistRowSchema>;

const groupSchema = z.object({
  label: labelSchema,
  rows: z.array(checklistRowSchema).min(1).max(reportLimits.rows),
});
export type ChecklistGroup = z.infer<typeof groupSchema>;

export const MAX_CHECKLIST_GROUPS = 30;

const groupsSchema = z
  .array(groupSchema)
  .max(MAX_CHECKLIST_GROUPS)
  .superRefine((groups, context) => {
    const keys = groups.flatMap(({ rows }) => rows.map(({ key }) => key));
    if (keys.length > reportLimits.rows) {
      const params = { limit: reportLimits.rows };
      context.addIssue({ code: 'custom', message: 'validation.tooMany', params });
    } else if (new Set(keys).size < keys.length) {
      context.addIssue({ code: 'custom', message: 'checklist.repeatedKey' });
    }
  });

export const checklistSchema = z.object({
  id: checklistId,
  type: z.enum(orderTypes),
  /** Null for the checklist of every model that has none of its own. */
  model: z.string().nullable(),
  /** 0 is the built-in one. */
  version: z.int(),
  groups: z.array(groupSchema),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const checklistInputSchema = z.object({
  id: id.optional(),
  type: z.enum(orderTypes),
  model: blankable(text(1, 100)),
  groups: groupsSchema,
});

export const checklistRoutes = {
  list: route({
    method: 'GET',
    path: '/checklists',
    access: 'checklist.read',
    summary: 'The checklists in force, and the machine models that one could be written for',
    reply: z.object({ items: z.array(checklistSchema), models: z.array(z.string()) }),
  }),
  publish: route({
    method: 'POST',
    path: '/checklists',
    access: 'checklist.edit',
    summary: 'Publish the next version of the checklist of a task type, or of a type and model',
    body: checklistInputSchema,
    reply: checklistSchema,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/checklists/:id',
    access: 'checklist.edit',
    summary: "Withdraw a checklist, so that the type's general or built-in one applies again",
  }),
};
