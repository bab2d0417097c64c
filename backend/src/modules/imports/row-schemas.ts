import {
  CATEGORY_SEPARATOR,
  customerInputSchema,
  equipmentInputSchema,
  faultEntryInputSchema,
  id,
  newPartSchema,
  partCategoryInputSchema,
  type ImportKind,
} from '@after-sales/contract';
import { z } from 'zod';

const MAX_CATEGORY_DEPTH = 20;

const categoryPath = z
  .string()
  .transform((path) => path.split(CATEGORY_SEPARATOR))
  .pipe(z.array(partCategoryInputSchema.shape.name).max(MAX_CATEGORY_DEPTH));

// A row obeys the rules of the form. Blank cells are absent, so that they change nothing.

const schemas = {
  customers: customerInputSchema.extend({ recordId: id.optional() }),
  equipment: equipmentInputSchema
    .omit({ customerId: true })
    .extend({ customer: customerInputSchema.shape.name }),
  parts: newPartSchema
    .omit({ id: true, categoryId: true })
    .partial({ unitPrice: true })
    .extend({ category: categoryPath.optional() }),
  'fault-entries': faultEntryInputSchema.extend({ recordId: id.optional() }),
};

export type RowValues = { [Kind in ImportKind]: z.output<(typeof schemas)[Kind]> };

export const rowSchemas: { [Kind in ImportKind]: z.ZodType<RowValues[Kind]> } = schemas;

export interface Row<Values> {
  row: number;
  values: Values;
}

export const SHOWN_ERRORS = 1000;

export interface RowError {
  row: number;
  message: string;
}
