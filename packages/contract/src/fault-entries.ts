import { z } from 'zod';
import { crudRoutes } from './crud';
import { blankable, flag, id, text } from './fields';
import { listQuery } from './lists';

export const tags = z
  .array(text(1, 40))
  .max(20)
  .overwrite((typed) => [...new Set(typed)]);

export const faultEntrySchema = z.object({
  id,
  orgId: id,
  model: z.string().nullable(),
  symptom: z.string(),
  cause: z.string(),
  fix: z.string(),
  tags: z.array(z.string()),
  /** Written by completing a repair, and not yet reviewed by a manager. */
  draft: z.boolean(),
  createdAt: z.string(),
});
export type FaultEntry = z.infer<typeof faultEntrySchema>;

export const faultEntryInputSchema = z.object({
  model: blankable(text(1, 100)),
  symptom: text(1, 2000),
  cause: text(1, 4000),
  fix: text(1, 4000),
  tags: tags.optional(),
  draft: z.boolean().optional(),
});

const crud = crudRoutes({
  path: '/fault-entries',
  noun: 'fault library entry',
  read: 'knowledge.read',
  edit: 'knowledge.edit',
  entity: faultEntrySchema,
  query: listQuery(['createdAt'], '-createdAt').extend({
    model: text(1, 100).optional(),
    draft: flag.optional(),
  }),
  create: faultEntryInputSchema.extend({ id: id.optional() }),
  update: faultEntryInputSchema.partial(),
});

export const faultEntryRoutes = {
  ...crud,
  create: { ...crud.create, access: 'knowledge.add' } as const,
};
