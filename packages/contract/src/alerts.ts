import { z } from 'zod';
import { anyOf, flag, id, text, wholeNumber } from './fields';
import { listQuery, MAX_PAGE_SIZE, pageOf } from './lists';
import { route } from './route';

export const alertKinds = ['warranty', 'maintenance', 'inspection'] as const;
export type AlertKind = (typeof alertKinds)[number];

export const alertStates = ['open', 'acted', 'dismissed'] as const;
export type AlertState = (typeof alertStates)[number];

/** Before today; from today to `SOON_DAYS` ahead; after that. */
export const alertGroups = ['overdue', 'soon', 'later'] as const;
export type AlertGroup = (typeof alertGroups)[number];
export const SOON_DAYS = 30;

export const alertSchema = z.object({
  id,
  equipmentId: id,
  serialNo: z.string(),
  model: z.string(),
  customerName: z.string(),
  kind: z.enum(alertKinds),
  dueDate: z.string(),
  group: z.enum(alertGroups),
  state: z.enum(alertStates),
  /** The order that is planned for it, or that dealt with it. */
  workOrderId: id.nullable(),
  orderNumber: z.string().nullable(),
  openedOn: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

const alertFilterSchema = z.object({
  q: text(0, 200).optional(),
  kind: z.enum(alertKinds).optional(),
  group: z.enum(alertGroups).optional(),
  equipmentId: id.optional(),
  customerId: id.optional(),
  workOrderId: id.optional(),
  /** Opened today or due today. */
  today: flag.optional(),
});
export type AlertFilter = z.infer<typeof alertFilterSchema>;

const leadDays = wholeNumber(0, 365);
export const alertRulesInputSchema = z.object({
  warranty: leadDays,
  maintenance: leadDays,
  inspection: leadDays,
});
export type AlertRules = z.output<typeof alertRulesInputSchema>;

/** The lead days by kind, as they are changed, and the same as a list. */
const alertRulesSchema = z.object({
  warranty: z.int(),
  maintenance: z.int(),
  inspection: z.int(),
  items: z.array(z.object({ id, orgId: id, kind: z.enum(alertKinds), leadDays: z.int() })),
});

export const alertRoutes = {
  list: route({
    method: 'GET',
    path: '/alerts',
    access: 'alert.manage',
    summary: 'List or search alerts, earliest due first',
    query: listQuery(['dueDate'], 'dueDate').extend({
      ...alertFilterSchema.shape,
      state: anyOf(alertStates).optional(),
    }),
    reply: pageOf(alertSchema),
  }),
  counts: route({
    method: 'GET',
    path: '/alerts/counts',
    access: 'alert.manage',
    summary: 'How many alerts are open in each group',
    query: alertFilterSchema,
    reply: z.record(z.enum(alertGroups), z.int()),
  }),
  run: route({
    method: 'POST',
    path: '/alerts/run',
    access: 'alert.manage',
    summary: 'Run the daily job now',
    reply: z.object({ opened: z.int() }),
  }),
  dismiss: route({
    method: 'POST',
    path: '/alerts/:id/dismiss',
    access: 'alert.manage',
    summary: 'Dismiss one alert for its due date',
    reply: alertSchema,
  }),
  dismissMany: route({
    method: 'POST',
    path: '/alerts/dismiss',
    access: 'alert.manage',
    summary: 'Dismiss the given open alerts, or those of a group that have no planned order',
    body: z.union([
      z.object({ ids: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
      z.object({ matching: alertFilterSchema.required({ group: true }) }),
    ]),
    reply: z.object({ dismissed: z.int() }),
  }),
  rules: route({
    method: 'GET',
    path: '/alert-rules',
    access: 'alert.manage',
    summary: 'How many days ahead each kind of alert opens',
    reply: alertRulesSchema,
  }),
  updateRules: route({
    method: 'PATCH',
    path: '/alert-rules',
    access: 'alertRule.edit',
    summary: 'Change the lead days, and apply them now',
    body: alertRulesInputSchema.partial(),
    reply: alertRulesSchema,
  }),
};
