import { z } from 'zod';
import { equipmentSchema } from './equipment';
import { anyOf, blankable, calendarDate, id, phone, photoKeys, text } from './fields';
import { listQuery, pageOf } from './lists';
import { eventInputSchema, orderEventSchema, outcomes, ratingSchema } from './order-events';
import { route } from './route';

export const orderTypes = [
  'installation',
  'repair',
  'upgrade',
  'maintenance',
  'inspection',
  'testing',
  'training',
  'complaint',
] as const;
export type OrderType = (typeof orderTypes)[number];

export const openStatuses = ['new', 'dispatched', 'accepted', 'on_site', 'in_progress'] as const;
export const finishedStatuses = ['completed', 'rated', 'settled'] as const;
export const orderStatuses = [...openStatuses, ...finishedStatuses, 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderSources = ['qr', 'staff', 'alert'] as const;
export const urgencies = ['low', 'normal', 'high'] as const;
export type Urgency = (typeof urgencies)[number];

export const faultTypes = [
  'mechanical',
  'electrical',
  'control system',
  'hydraulic',
  'other',
] as const;
export type FaultType = (typeof faultTypes)[number];

/** An order as lists show it. */
export const orderSummarySchema = z.object({
  id,
  orgId: id,
  number: z.string(),
  type: z.enum(orderTypes),
  status: z.enum(orderStatuses),
  source: z.enum(orderSources),
  urgency: z.enum(urgencies),
  description: z.string(),
  equipmentId: id.nullable(),
  serialNo: z.string().nullable(),
  model: z.string().nullable(),
  customerId: id,
  customerName: z.string(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  /** The assignee's account was deactivated, so someone must take the order over. */
  assigneeInactive: z.boolean(),
  dueDate: z.string().nullable(),
  plannedDate: z.string().nullable(),
  createdAt: z.string(),
  dispatchedAt: z.string().nullable(),
  declinedAt: z.string().nullable(),
  /** Set while a visit is open. */
  checkedInAt: z.string().nullable(),
  completedAt: z.string().nullable(),
  ratedAt: z.string().nullable(),
  outcome: z.enum(outcomes).nullable(),
  /** Grows with every change to the order, its costs or its parts. */
  version: z.int(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const linkedOrderSchema = z.object({ id, number: z.string() });

export const orderSchema = orderSummarySchema.extend({
  faultType: z.enum(faultTypes).nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  resolution: z.string().nullable(),
  faultEntryId: id.nullable(),
  signatureKey: z.string().nullable(),
  signerName: z.string().nullable(),
  noSignatureReason: z.string().nullable(),
  alertId: id.nullable(),
  /** The private link that follows and rates the order. Storekeepers do not get it. */
  trackingUrl: z.string().optional(),
  followUpOf: linkedOrderSchema.nullable(),
  followUps: z.array(linkedOrderSchema),
  customer: z.object({ id, name: z.string(), address: z.string().nullable() }),
  equipment: equipmentSchema
    .pick({ id: true, model: true, serialNo: true, location: true, warrantyEnd: true })
    .nullable(),
  assignee: z.object({ id, name: z.string(), phone: z.string().nullable() }).nullable(),
  events: z.array(orderEventSchema),
  rating: ratingSchema.nullable(),
  totals: z.object({
    customerPays: z.string(),
    total: z.string().optional(),
    companyBears: z.string().optional(),
    /** What the customer pays after credit and debit notes, if they were sent any. */
    dueAfterNotes: z.string().optional(),
  }),
  pendingCostLines: z.int().optional(),
});
export type Order = z.infer<typeof orderSchema>;

const TYPES_WITHOUT_MACHINE: readonly OrderType[] = ['training', 'complaint'];

export function needsMachine(type: OrderType): boolean {
  return !TYPES_WITHOUT_MACHINE.includes(type);
}

const editableFields = z.object({
  description: text(1, 4000),
  urgency: z.enum(urgencies).optional(),
  dueDate: blankable(calendarDate),
  contactName: blankable(text(1, 100)),
  contactPhone: blankable(phone),
});

export const orderInputSchema = editableFields
  .extend({
    id: id.optional(),
    type: z.enum(orderTypes),
    equipmentId: blankable(id),
    customerId: blankable(id),
    faultType: blankable(z.enum(faultTypes)),
    photoKeys: photoKeys.optional(),
    alertId: blankable(id),
    /** The order that this one follows up, or that a complaint is about. */
    followUpOfId: blankable(id),
  })
  .superRefine((order, context) => {
    if (order.equipmentId) return;
    const missing = needsMachine(order.type) ? 'equipmentId' : !order.customerId && 'customerId';
    if (missing) {
      context.addIssue({ code: 'custom', path: [missing], message: 'validation.required' });
    }
  });
export type OrderInput = z.output<typeof orderInputSchema>;

export const orderUpdateSchema = editableFields
  .extend({ plannedDate: blankable(calendarDate) })
  .partial();

const orderFilters = {
  type: anyOf(orderTypes).optional(),
  urgency: z.enum(urgencies).optional(),
  customerId: id.optional(),
  assigneeId: id.optional(),
  equipmentId: id.optional(),
};

export const orderRoutes = {
  list: route({
    method: 'GET',
    path: '/work-orders',
    access: 'order.read',
    summary: 'List or search the orders that I may see',
    query: listQuery(['createdAt', 'dueDate'], '-createdAt').extend({
      ...orderFilters,
      status: anyOf(orderStatuses).optional(),
      plannedFrom: calendarDate.optional(),
      plannedTo: calendarDate.optional(),
    }),
    reply: pageOf(orderSummarySchema),
  }),
  counts: route({
    method: 'GET',
    path: '/work-orders/counts',
    access: 'order.read',
    summary: 'How many open orders I may see, by status and by what needs attention',
    query: z.object(orderFilters),
    reply: z.object({
      byStatus: z.record(z.enum(openStatuses), z.int()),
      open: z.int(),
      overdue: z.int(),
      urgent: z.int(),
    }),
  }),
  get: route({
    method: 'GET',
    path: '/work-orders/:id',
    access: 'order.read',
    summary: 'One order with its events, rating and totals',
    reply: orderSchema,
  }),
  create: route({
    method: 'POST',
    path: '/work-orders',
    access: 'order.create',
    summary: 'Create an order. An engineer can only follow up one of their own',
    body: orderInputSchema,
    reply: orderSchema,
  }),
  update: route({
    method: 'PATCH',
    path: '/work-orders/:id',
    access: 'order.manage',
    summary: "Change an open order's description, urgency, contact or dates",
    body: orderUpdateSchema,
    reply: orderSchema,
  }),
  addEvent: route({
    method: 'POST',
    path: '/work-orders/:id/events',
    access: 'order.act',
    summary: 'Take a step in the lifecycle',
    body: eventInputSchema,
    reply: orderSchema,
  }),
  candidates: route({
    method: 'GET',
    path: '/work-orders/:id/engineers',
    access: 'order.manage',
    summary: 'The engineers who could take the order on a day, best fit first',
    query: z.object({ date: calendarDate.optional() }),
    reply: z.object({
      items: z.array(
        z.object({
          id,
          name: z.string(),
          openOrders: z.int(),
          plannedThatDay: z.int(),
          lastServedMachineAt: z.string().nullable(),
          declined: z.boolean(),
          complainedAbout: z.boolean(),
        })
      ),
    }),
  }),
};
