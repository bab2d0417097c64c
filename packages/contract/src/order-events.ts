import { z } from 'zod';
import { blankable, calendarDate, id, instant, photoKeys, text, wholeNumber } from './fields';
import { taskReportSchema } from './task-reports';

export const eventKinds = [
  'created',
  'dispatched',
  'accepted',
  'declined',
  'check_in',
  'check_out',
  'progress',
  'note',
  'completed',
  'rated',
  'cancelled',
  'settled',
] as const;
export type EventKind = (typeof eventKinds)[number];

export const outcomes = ['resolved', 'not_resolved'] as const;
export type Outcome = (typeof outcomes)[number];

/** Why a check-in has no coordinates. */
export const locationFlags = ['denied', 'unavailable'] as const;
export type LocationFlag = (typeof locationFlags)[number];

export const ratingItems = ['timeliness', 'quality', 'attitude'] as const;
const stars = wholeNumber(1, 5);

export const ratingInputSchema = z.object({
  timeliness: stars,
  quality: stars,
  attitude: stars,
  comment: blankable(text(1, 1000)),
});

export const ratingSchema = z.object({
  id,
  workOrderId: id,
  timeliness: z.int(),
  quality: z.int(),
  attitude: z.int(),
  comment: z.string().nullable(),
  via: z.enum(['link', 'account']),
  at: z.string(),
});
export type Rating = z.infer<typeof ratingSchema>;

const MAX_TEXT = 4000;

function eventInput<const Kind extends EventKind, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape
) {
  return z
    .object({
      id: id.optional(),
      kind: z.literal(kind),
      /** The device's time of the tap. */
      at: instant.optional(),
      text: blankable(text(1, MAX_TEXT)),
    })
    .extend(shape);
}

const reason = { text: text(1, MAX_TEXT) };
const update = { photoKeys: photoKeys.optional(), internal: z.boolean().optional() };
const hasContent = (event: { text?: string | null; photoKeys?: string[] }): boolean =>
  Boolean(event.text) || Boolean(event.photoKeys?.length);
const contentRequired = { path: ['text'], message: 'validation.textOrPhoto' };

export const eventInputSchemas = {
  dispatched: eventInput('dispatched', { assigneeId: id, plannedDate: blankable(calendarDate) }),
  accepted: eventInput('accepted', {}),
  declined: eventInput('declined', reason),
  check_in: eventInput('check_in', {
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    locationFlag: z.enum(locationFlags).nullish(),
    remote: z.boolean().optional(),
  }).refine((event) => (event.lat == null) === (event.lng == null), {
    path: ['lng'],
    message: 'validation.position',
  }),
  check_out: eventInput('check_out', {}),
  progress: eventInput('progress', update).refine(hasContent, contentRequired),
  note: eventInput('note', update).refine(hasContent, contentRequired),
  completed: eventInput('completed', {
    resolution: text(1, MAX_TEXT),
    outcome: z.enum(outcomes).optional(),
    photoKeys: photoKeys.optional(),
    faultEntryId: blankable(id),
    signatureKey: blankable(id),
    signerName: blankable(text(1, 100)),
    noSignatureReason: blankable(text(1, 300)),
    /** Without it, the last saved draft becomes the order's report. */
    report: taskReportSchema.optional(),
  }),
  rated: eventInput('rated', ratingInputSchema.shape),
  cancelled: eventInput('cancelled', reason),
  settled: eventInput('settled', {}),
};

export const eventInputSchema = z.discriminatedUnion('kind', [
  eventInputSchemas.dispatched,
  eventInputSchemas.accepted,
  eventInputSchemas.declined,
  eventInputSchemas.check_in,
  eventInputSchemas.check_out,
  eventInputSchemas.progress,
  eventInputSchemas.note,
  eventInputSchemas.completed,
  eventInputSchemas.rated,
  eventInputSchemas.cancelled,
  eventInputSchemas.settled,
]);
export type EventInput = z.output<typeof eventInputSchema>;

/** The kinds that a user can send; `created` comes only from creating the order. */
export type StepKind = EventInput['kind'];

export const orderEventSchema = z.object({
  id,
  workOrderId: id,
  kind: z.enum(eventKinds),
  userId: id.nullable(),
  userName: z.string().nullable(),
  text: z.string().nullable(),
  photoKeys: z.array(z.string()),
  /** When it happened: the device's time, unless that was implausible. */
  at: z.string(),
  receivedAt: z.string(),
  remote: z.boolean(),
  /** For a dispatch: to whom and for when. */
  assigneeName: z.string().nullable(),
  plannedDate: z.string().nullable(),
  /** For a report from the QR page: who sent it. */
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  // The rest is never sent to customers.
  internal: z.boolean().optional(),
  lat: z.number().nullable().optional(),
  lng: z.number().nullable().optional(),
  locationFlag: z.enum(locationFlags).nullable().optional(),
  deviceAt: z.string().nullable().optional(),
  clockSuspect: z.boolean().optional(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;
