import { z } from 'zod';
import { blankable, id, phone, text, wholeNumber } from './fields';
import { route } from './route';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // PostgreSQL reads a bare offset with the opposite sign, and CST is Chicago, not China.
    return /^([a-z]+\/|(utc|gmt)$)/i.test(name);
  } catch {
    return false;
  }
}

export const organisationSchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  servicePhone: z.string().nullable(),
  address: z.string().nullable(),
  warrantyMonths: z.int(),
  createdAt: z.string(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationInputSchema = z.object({
  name: text(1, 200),
  timeZone: text(1, 64).refine(isTimeZone, 'validation.timeZone'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'validation.currency'),
  servicePhone: blankable(phone),
  address: blankable(text(1, 300)),
  warrantyMonths: wholeNumber(0, 120).optional(),
});

export const organisationRoutes = {
  getOrganisation: route({
    method: 'GET',
    path: '/organisation',
    access: 'account.use',
    summary: "The caller's organisation",
    reply: organisationSchema,
  }),
  updateOrganisation: route({
    method: 'PATCH',
    path: '/organisation',
    access: 'organisation.edit',
    summary: "Change the organisation's details",
    body: organisationInputSchema.partial(),
    reply: organisationSchema,
  }),
};
