import { z } from 'zod';
import { crudRoutes } from './crud';
import { tags } from './fault-entries';
import { id, text } from './fields';
import { listQuery } from './lists';

export const documentSchema = z.object({
  id,
  orgId: id,
  title: z.string(),
  tags: z.array(z.string()),
  fileKey: id,
  mime: z.string(),
  size: z.int(),
  uploadedBy: id,
  at: z.string(),
});
export type LibraryDocument = z.infer<typeof documentSchema>;

export const documentInputSchema = z.object({ title: text(1, 200), tags: tags.optional() });

const crud = crudRoutes({
  path: '/documents',
  noun: 'document',
  read: 'knowledge.read',
  edit: 'knowledge.edit',
  entity: documentSchema,
  query: listQuery(['title', 'at'], '-at'),
  create: documentInputSchema.extend({ id: id.optional(), fileKey: id }),
  update: documentInputSchema.partial(),
});

export const documentRoutes = {
  ...crud,
  create: { ...crud.create, access: 'knowledge.add' } as const,
};
