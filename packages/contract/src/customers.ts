import { z } from 'zod';
import { crudRoutes } from './crud';
import { blankable, flag, id, phone, text } from './fields';
import { listQuery } from './lists';

export const customerSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  address: z.string().nullable(),
  active: z.boolean(),
  createdAt: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerInputSchema = z.object({
  name: text(1, 200),
  contactName: blankable(text(1, 100)),
  contactPhone: blankable(phone),
  address: blankable(text(1, 300)),
  active: z.boolean().optional(),
});

export const customerRoutes = crudRoutes({
  path: '/customers',
  noun: 'customer',
  read: 'customer.read',
  edit: 'customer.edit',
  entity: customerSchema,
  query: listQuery(['name', 'createdAt'], 'name').extend({ active: flag.optional() }),
  create: customerInputSchema.extend({ id: id.optional() }),
  update: customerInputSchema.partial(),
});
