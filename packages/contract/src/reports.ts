import { z } from 'zod';
import { flag, id, phone, text } from './fields';
import { ratingInputSchema, ratingSchema } from './order-events';
import { faultTypes, urgencies } from './orders';
import { route } from './route';
import { languages } from './users';

export const REPORT_DESCRIPTION_LENGTH = { min: 10, max: 1000 };

export const reportInputSchema = z.object({
  id: id.optional(),
  contactName: text(1, 100),
  contactPhone: phone,
  faultType: z.enum(faultTypes),
  // A browser counts a line break as one character but sends two.
  description: z
    .string()
    .overwrite((typed) => typed.replaceAll('\r\n', '\n'))
    .pipe(text(REPORT_DESCRIPTION_LENGTH.min, REPORT_DESCRIPTION_LENGTH.max)),
  urgency: z.enum(urgencies).default('normal'),
});
export type ReportInput = z.output<typeof reportInputSchema>;

/** `lang` overrides the browser's language. */
export const pageQuerySchema = z.object({ lang: z.enum(languages).optional().catch(undefined) });

const repairRequestSchema = z.object({
  id,
  equipmentId: id,
  workOrderId: id,
  contactName: z.string(),
  contactPhone: z.string(),
  faultType: z.enum(faultTypes),
  description: z.string(),
  urgency: z.enum(urgencies),
  photoKeys: z.array(z.string()),
  createdAt: z.string(),
});

export const reportRoutes = {
  list: route({
    method: 'GET',
    path: '/work-orders/:id/repair-requests',
    access: 'order.manage',
    summary: 'The reports that opened or joined an order, as they were sent, oldest first',
    reply: z.object({ items: z.array(repairRequestSchema) }),
  }),
  submit: route({
    method: 'POST',
    path: '/report/:qrToken',
    access: 'public',
    summary: 'Report a fault: JSON, or multipart with up to six `photos`',
    body: reportInputSchema,
    multipart: true,
    reply: z.object({ orderNumber: z.string(), trackingUrl: z.string(), merged: z.boolean() }),
  }),
  rate: route({
    method: 'POST',
    path: '/t/:token/rating',
    access: 'public',
    summary: 'Rate the order behind a tracking link',
    body: ratingInputSchema,
    reply: ratingSchema,
  }),
};

const page = { access: 'public', query: pageQuerySchema, produces: 'page' } as const;

export const publicPageRoutes = {
  report: route({ ...page, method: 'GET', path: '/m/:qrToken', summary: 'The report page' }),
  reportForm: route({
    ...page,
    method: 'POST',
    path: '/m/:qrToken',
    summary: "The report page's form",
    multipart: true,
  }),
  reportScript: route({
    method: 'GET',
    path: '/report-form.js',
    access: 'public',
    summary: "The report page's photo handling",
    produces: 'file',
  }),
  tracking: route({ ...page, method: 'GET', path: '/t/:token', summary: 'The tracking page' }),
  ratingForm: route({
    ...page,
    method: 'POST',
    path: '/t/:token',
    summary: "The tracking page's rating form",
  }),
  trackingPhoto: route({
    method: 'GET',
    path: '/t/:token/photos/:key',
    access: 'public',
    summary: 'A photo shown on the tracking page',
    query: z.object({ thumbnail: flag.optional() }),
    produces: 'file',
  }),
};
