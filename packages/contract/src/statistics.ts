import { z } from 'zod';
import { costCategories } from './costs';
import { id } from './fields';
import { faultTypes } from './orders';
import { route } from './route';
import { periodQuery } from './stock';

/** A mean, and how many orders it is over. With none, it is null. */
const mean = z.object({ value: z.number().nullable(), count: z.int() });

export const statisticsSchema = z.object({
  workload: z.array(z.object({ userId: id, name: z.string(), count: z.int() })),
  repairs: z.object({
    total: z.int(),
    byModel: z.array(z.object({ model: z.string(), count: z.int() })),
    byFaultType: z.array(z.object({ faultType: z.enum(faultTypes).nullable(), count: z.int() })),
  }),
  costs: z.object({
    total: z.string(),
    byCategory: z.array(z.object({ category: z.enum(costCategories), amount: z.string() })),
  }),
  responseSeconds: mean,
  repairSeconds: mean,
  /** From 0 to 1. */
  firstTimeFix: mean,
  rating: mean,
});
export type Statistics = z.infer<typeof statisticsSchema>;

export const statisticsRoutes = {
  get: route({
    method: 'GET',
    path: '/stats',
    access: 'stats.read',
    summary: 'Workload, repairs, costs and service quality of the orders completed in a period',
    query: periodQuery,
    reply: statisticsSchema,
  }),
};
