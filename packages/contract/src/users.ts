import { z } from 'zod';
import { crudRoutes } from './crud';
import { anyOf, blankable, email, flag, id, phone, text } from './fields';
import { listQuery } from './lists';
import { noticeTopics } from './notifications';
import { route } from './route';

export const roles = ['admin', 'dispatcher', 'engineer', 'storekeeper', 'customer'] as const;
export type Role = (typeof roles)[number];

export const languages = ['en', 'zh'] as const;
export type Language = (typeof languages)[number];

export const userSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string(),
  role: z.enum(roles),
  customerId: id.nullable(),
  customerName: z.string().nullable(),
  active: z.boolean(),
  language: z.enum(languages),
  mutedTopics: z.array(z.enum(noticeTopics)),
  emailNotices: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const userInputSchema = z.object({
  name: text(1, 100),
  email,
  phone: blankable(phone),
  role: z.enum(roles),
  customerId: blankable(id),
  active: z.boolean().optional(),
  language: z.enum(languages).optional(),
});

export const profileInputSchema = z
  .object({
    name: text(1, 100),
    phone: blankable(phone),
    language: z.enum(languages),
    mutedTopics: z.array(z.enum(noticeTopics)).max(noticeTopics.length),
    emailNotices: z.boolean(),
  })
  .partial();

export const userRoutes = {
  ...crudRoutes({
    path: '/users',
    noun: 'user',
    read: 'user.read',
    edit: 'user.edit',
    entity: userSchema,
    query: listQuery(['name', 'email', 'role'], 'name').extend({
      role: anyOf(roles).optional(),
      customerId: id.optional(),
      active: flag.optional(),
    }),
    create: userInputSchema.extend({ id: id.optional() }),
    update: userInputSchema.partial(),
  }),
  updateProfile: route({
    method: 'PATCH',
    path: '/me',
    access: 'account.use',
    summary: 'Change my profile, language or notification choices',
    body: profileInputSchema,
    reply: userSchema,
  }),
};
