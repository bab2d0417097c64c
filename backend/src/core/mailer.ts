import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends in the background, so that no reply waits for the mail server or betrays a recipient. */
  send(mail: Mail): void;
  close(): Promise<void>;
}

export async function createMailer(
  settings: Settings,
  log: FastifyBaseLogger
): Promise<Mailer | undefined> {
  if (!settings.SMTP_URL) return undefined;
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(settings.SMTP_URL);
  const host = new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname;
  const from = settings.MAIL_FROM ?? `service@${host}`;
  const sending = new Set<Promise<unknown>>();
  return {
    send(mail) {
      const sent = transport
        .sendMail({ from, ...mail })
        .catch((err: unknown) => log.error({ err }, 'mail was not sent'))
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    async close() {
      await Promise.all(sending);
      transport.close();
    },
  };
}
