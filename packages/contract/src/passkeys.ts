import { z } from 'zod';
import { sessionSchema } from './auth';
import { id } from './fields';
import { route } from './route';

const base64url = z
  .string()
  .max(20_000)
  .regex(/^[\w=-]*$/);
const publicKey = z.literal('public-key');
const required = z.literal('required');

const credentialOf = <Response extends z.ZodRawShape>(response: Response) =>
  z.object({
    id: base64url,
    rawId: base64url,
    response: z.object({ clientDataJSON: base64url, ...response }),
  });

const passkeySchema = z.object({ id, createdAt: z.string(), lastUsedAt: z.string().nullable() });

export const passkeyRoutes = {
  list: route({
    method: 'GET',
    path: '/passkeys',
    access: 'account.use',
    summary: 'My passkeys',
    reply: z.object({ items: z.array(passkeySchema), nextCursor: z.null() }),
  }),
  creationOptions: route({
    method: 'POST',
    path: '/passkeys/options',
    access: 'account.use',
    summary: 'WebAuthn options for making a passkey',
    reply: z.object({
      challenge: z.string(),
      rp: z.object({ id: z.string().optional(), name: z.string() }),
      user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
      pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
      excludeCredentials: z.array(z.object({ id: z.string(), type: publicKey })),
      authenticatorSelection: z.object({
        residentKey: required,
        requireResidentKey: z.boolean(),
        userVerification: required,
      }),
    }),
  }),
  add: route({
    method: 'POST',
    path: '/passkeys',
    access: 'account.use',
    summary: 'Keep the passkey that my device made',
    body: credentialOf({ attestationObject: base64url }),
    reply: passkeySchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/passkeys/:id',
    access: 'account.use',
    summary: 'Remove one of my passkeys',
  }),
  requestOptions: route({
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    summary: 'WebAuthn options for signing in',
    reply: z.object({ challenge: z.string(), rpId: z.string(), userVerification: required }),
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/passkey',
    access: 'public',
    summary: 'Sign in with a passkey',
    body: credentialOf({ authenticatorData: base64url, signature: base64url }),
    reply: sessionSchema,
  }),
  appleAssociation: route({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    summary: "Lets the iOS app use this server's passkeys",
    reply: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
  }),
  androidAssociation: route({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    summary: "Lets the Android app use this server's passkeys",
    reply: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      })
    ),
  }),
};
