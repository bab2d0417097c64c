import { z } from 'zod';
import { crudRoutes } from './crud';
import { blankable, calendarDate, flag, id, text, wholeNumber } from './fields';
import { listQuery } from './lists';
import { route } from './route';

export const warrantyStates = ['in_warranty', 'expired', 'unknown'] as const;
export type WarrantyState = (typeof warrantyStates)[number];

export const equipmentSchema = z.object({
  id,
  customerId: id,
  customerName: z.string(),
  model: z.string(),
  serialNo: z.string(),
  location: z.string().nullable(),
  installDate: z.string().nullable(),
  warrantyEnd: z.string().nullable(),
  maintenanceIntervalDays: z.int().nullable(),
  lastMaintenanceDate: z.string().nullable(),
  inspectionIntervalDays: z.int().nullable(),
  lastInspectionDate: z.string().nullable(),
  qrToken: z.string(),
  /** The link that the machine's QR code carries. */
  reportUrl: z.string(),
  active: z.boolean(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

const intervalDays = blankable(wholeNumber(1, 3650));

export const equipmentInputSchema = z.object({
  customerId: id,
  model: text(1, 100),
  serialNo: text(1, 100),
  location: blankable(text(1, 200)),
  installDate: blankable(calendarDate),
  warrantyEnd: blankable(calendarDate),
  maintenanceIntervalDays: intervalDays,
  lastMaintenanceDate: blankable(calendarDate),
  inspectionIntervalDays: intervalDays,
  lastInspectionDate: blankable(calendarDate),
  active: z.boolean().optional(),
});

export const equipmentRoutes = {
  ...crudRoutes({
    path: '/equipment',
    noun: 'machine',
    read: 'equipment.read',
    edit: 'equipment.edit',
    entity: equipmentSchema,
    query: listQuery(['serialNo', 'model', 'customerName', 'warrantyEnd'], 'serialNo').extend({
      customerId: id.optional(),
      qrToken: text(1, 64).optional(),
      active: flag.optional(),
    }),
    create: equipmentInputSchema.extend({ id: id.optional() }),
    update: equipmentInputSchema.partial(),
  }),
  replaceQrToken: route({
    method: 'POST',
    path: '/equipment/:id/qr-token',
    access: 'equipment.edit',
    summary: 'Give a machine a new QR code; the old sticker stops working',
    reply: equipmentSchema,
  }),
};
