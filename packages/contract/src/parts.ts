import { z } from 'zod';
import { crudRoutes } from './crud';
import { blankable, flag, id, price, text, wholeNumber } from './fields';
import { listQuery } from './lists';

/** What stands between the names in a category's path. */
export const CATEGORY_SEPARATOR = ' / ';
export const MAX_STOCK = 1_000_000;

export const partCategorySchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  parentId: id.nullable(),
  /** The names from the top of the tree down to this one. */
  path: z.string(),
  /** Zero at the top of the tree. */
  depth: z.int(),
  /** The parts directly in it. */
  partCount: z.int(),
});
export type PartCategory = z.infer<typeof partCategorySchema>;

export const partCategoryInputSchema = z.object({ name: text(1, 100), parentId: blankable(id) });

export const partCategoryRoutes = crudRoutes({
  path: '/part-categories',
  noun: 'part category',
  read: 'part.read',
  edit: 'part.edit',
  entity: partCategorySchema,
  query: listQuery(['path'], 'path'),
  create: partCategoryInputSchema.extend({ id: id.optional() }),
  update: partCategoryInputSchema.partial(),
});

export const partSchema = z.object({
  id,
  categoryId: id.nullable(),
  categoryName: z.string().nullable(),
  code: z.string(),
  name: z.string(),
  unit: z.string(),
  unitPrice: z.string(),
  stock: z.int(),
  minStock: z.int(),
  /** In use, with stock at or below the minimum. */
  low: z.boolean(),
  active: z.boolean(),
});
export type Part = z.infer<typeof partSchema>;

export const partInputSchema = z.object({
  categoryId: blankable(id),
  code: text(1, 60),
  name: text(1, 200),
  unit: text(1, 20).optional(),
  unitPrice: price,
  minStock: wholeNumber(0, MAX_STOCK).optional(),
  active: z.boolean().optional(),
});

/** `stock` is the opening receipt. Afterwards only stock moves change it. */
export const newPartSchema = partInputSchema.extend({
  id: id.optional(),
  stock: wholeNumber(0, MAX_STOCK).optional(),
});

export const partRoutes = crudRoutes({
  path: '/parts',
  noun: 'part',
  read: 'part.read',
  edit: 'part.edit',
  entity: partSchema,
  query: listQuery(['code', 'name', 'stock', 'unitPrice'], 'code').extend({
    /** Includes the categories below it. */
    categoryId: id.optional(),
    low: flag.optional(),
    active: flag.optional(),
  }),
  create: newPartSchema,
  update: partInputSchema.partial(),
});
