import { z } from 'zod';
import { checklistSchema, labelSchema } from './checklists';
import { id } from './fields';
import { outcomes } from './order-events';
import { route } from './route';
import { taskReportSchema } from './task-reports';

/** The completed order that a fact comes from. */
const source = { workOrderId: id, number: z.string(), at: z.string() };

/** A report with all that is needed to present it. */
export const filledReportSchema = z.object({
  checklist: checklistSchema,
  report: taskReportSchema,
  /** By row key: what each measurement was left at on the last visit of this type. */
  previous: z.record(z.string(), z.object({ value: z.string(), at: z.string() })),
  downtimeMinutes: z.int().nullable(),
  /** The machine's earlier repair that makes this one a repeat. */
  repeatOf: z.object(source).nullable(),
});
export type FilledReport = z.infer<typeof filledReportSchema>;

export const reportKitSchema = filledReportSchema.extend({
  lastHourMeter: z.string().nullable(),
  earlierRepairs: z.array(
    z.object({
      ...source,
      description: z.string(),
      resolution: z.string().nullable(),
      outcome: z.enum(outcomes).nullable(),
      alarmCode: z.string().nullable(),
    })
  ),
});
export type ReportKit = z.infer<typeof reportKitSchema>;

/** Each is named by the message `task.option.<item>`. */
export const configurationItems = ['controller', 'software', 'plc', 'drives', 'accessory'] as const;

const settingSchema = z.object({
  item: z.enum(configurationItems),
  /** Tells two items of a kind apart, such as a probe and a rotary table. */
  name: z.string().nullable(),
  version: z.string(),
});
export type MachineSetting = z.infer<typeof settingSchema>;

const limits = { min: z.string().nullable(), max: z.string().nullable() };

export const machineFactsSchema = z.object({
  configuration: z.array(settingSchema.extend(source)),
  downtimeMinutes: z.int(),
  hourMeter: z.object({ ...source, value: z.string() }).nullable(),
  /** One series per measurement, with its latest limits; its points are oldest first. */
  accuracy: z.array(
    z.object({
      key: z.string(),
      label: labelSchema,
      unit: z.string(),
      ...limits,
      points: z.array(z.object({ ...source, ...limits, value: z.string(), passed: z.boolean() })),
    })
  ),
});
export type MachineFacts = z.infer<typeof machineFactsSchema>;

export const traineeRoles = ['operator', 'programmer', 'maintainer', 'supervisor'] as const;
export const traineeResults = ['passed', 'attended', 'needs_practice'] as const;

const trainedOperatorSchema = z.object({
  ...source,
  name: z.string(),
  role: z.enum(traineeRoles).nullable(),
  result: z.enum(traineeResults).nullable(),
  hours: z.string().nullable(),
  model: z.string().nullable(),
});
export type TrainedOperator = z.infer<typeof trainedOperatorSchema>;

export const taskReportRoutes = {
  kit: route({
    method: 'GET',
    path: '/work-orders/:id/report',
    access: 'checklist.read',
    summary: "An order's checklist and report, with what earlier visits to the machine found",
    reply: reportKitSchema,
  }),
  saveDraft: route({
    method: 'PUT',
    path: '/work-orders/:id/report',
    access: 'order.work',
    summary: 'Save the report of my open order, however incomplete',
    body: taskReportSchema,
  }),
  trainedOperators: route({
    method: 'GET',
    path: '/customers/:id/operators',
    access: 'customer.read',
    summary: "A customer's trained people, each with their latest training per machine model",
    reply: z.object({ items: z.array(trainedOperatorSchema) }),
  }),
};
