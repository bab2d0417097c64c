import { z } from 'zod';
import { email, text } from './fields';
import { organisationInputSchema, organisationSchema } from './organisation';
import { route } from './route';
import { languages, userSchema } from './users';

export const SIGN_IN_CODE_LENGTH = 8;

export const accountSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  /** The address that QR codes and links carry. */
  publicUrl: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const setupInputSchema = z.object({
  setupCode: text(1, 200),
  organisation: organisationInputSchema,
  admin: z.object({ name: text(1, 100), email, language: z.enum(languages).optional() }),
});

export const signInInputSchema = z.object({
  email,
  code: text(1, 40).overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '')),
});

export const authRoutes = {
  status: route({
    method: 'GET',
    path: '/auth/status',
    access: 'public',
    summary: 'What the sign-in screen should offer',
    reply: z.object({ needsSetup: z.boolean(), sendsMail: z.boolean(), demo: z.boolean() }),
  }),
  setup: route({
    method: 'POST',
    path: '/setup',
    access: 'public',
    summary: 'Create the organisation and its first administrator; works once',
    body: setupInputSchema,
    reply: sessionSchema,
  }),
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Ask for a one-time code; the reply is the same for every address',
    body: z.object({ email }),
    reply: z.object({ sendsMail: z.boolean() }),
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Sign in with a one-time code',
    body: signInInputSchema,
    reply: sessionSchema,
  }),
  issueCode: route({
    method: 'POST',
    path: '/users/:id/sign-in-code',
    access: 'user.administer',
    summary: 'Issue a one-time code to hand to a user',
    reply: z.object({ code: z.string(), expiresAt: z.string() }),
  }),
  account: route({
    method: 'GET',
    path: '/me',
    access: 'account.use',
    summary: 'The signed-in user and their organisation',
    reply: accountSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account.use',
    summary: 'End this sign-in',
  }),
};
