import { resolve } from 'node:path';
import { z } from 'zod';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  WORKERS: z.coerce.number().int().min(1).max(64).default(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  SETUP_CODE: z.string().optional(),
  APP_ID: z.string().default('org.example.machineaftersales'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(
        z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs joined by colons')
      )
    )
    .default([]),
});

export type Settings = z.output<typeof settingsSchema>;

/** A fault that the person starting the server can mend; it is printed without a stack. */
export class StartupError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success)
    throw new StartupError(`Invalid settings:\n${z.prettifyError(parsed.error)}`);
  const settings = parsed.data;
  if (settings.WORKERS > 1 && !settings.DATABASE_URL) {
    throw new StartupError('WORKERS above 1 needs DATABASE_URL.');
  }
  return { ...settings, DATA_DIR: resolve(settings.DATA_DIR) };
}
