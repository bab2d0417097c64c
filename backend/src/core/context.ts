import type { Language, Role } from '@after-sales/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from './config';
import type { Database } from './database/database';
import type { Jobs } from './jobs';
import type { LiveHub } from './live';
import type { Mailer } from './mailer';
import type { Workers } from './workers';

/** What every service works with. */
export interface Context extends Database {
  settings: Settings;
  /** The only source of the time, so that tests can move it. */
  now: () => Date;
  /** The origin that links and QR codes carry. */
  publicUrl: () => string;
  /** Tells the person at the server's console. */
  print: (line: string) => void;
  log: FastifyBaseLogger;
  live: LiveHub;
  jobs: Jobs;
  workers: Workers;
  /** Absent without `SMTP_URL`. */
  mailer: Mailer | undefined;
  demo: boolean;
}

/** The signed-in user behind a request. */
export interface Actor {
  id: string;
  orgId: string;
  role: Role;
  name: string;
  customerId: string | null;
  language: Language;
  timeZone: string;
  currency: string;
  sessionId: string;
}
