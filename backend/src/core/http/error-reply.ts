import { errorStatuses, type ErrorCode, type ErrorReply } from '@after-sales/contract';
import { describeIssues, pickLanguage, translators, type Translate } from '@after-sales/locales';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { z } from 'zod';
import { DatabaseUnavailable, Refusal } from '../errors';

function refusalOfDatabase({ code = '', constraint = '' }: pg.DatabaseError): Refusal {
  if (code === '23505') {
    // A unique constraint named `<table>_<field>_taken` marks that field.
    const field = /_([A-Za-z]+)_taken$/.exec(constraint)?.[1];
    return new Refusal('duplicate', field ? { [field]: 'validation.taken' } : undefined);
  }
  if (code === '23503' || code === '23001') return new Refusal('in_use');
  if (code === '53100') return new Refusal('storage_full');
  // Class 22 is a value that the column's type cannot hold.
  return new Refusal(code.startsWith('22') ? 'invalid_input' : 'internal');
}

const codesByStatus: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_file',
};

/** Drizzle's wrapper quotes the query's values, which may be private. */
const unwrap = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable');
  if (error instanceof pg.DatabaseError) return refusalOfDatabase(error);
  const { code, statusCode = 500 } = error as { code?: string; statusCode?: number };
  if (code === 'ENOSPC' || code === 'EDQUOT') return new Refusal('storage_full');
  return new Refusal(
    codesByStatus[statusCode] ?? (statusCode < 500 ? 'invalid_input' : 'internal')
  );
}

/** Any thrown value as the status and words to answer with. The server's own faults are logged. */
export function describeError(
  error: unknown,
  t: Translate,
  request: FastifyRequest
): ErrorReply['error'] & { status: number } {
  if (error instanceof z.ZodError) {
    const fields = describeIssues(error.issues, t);
    return { status: 400, code: 'invalid_input', message: t('error.invalid_input'), fields };
  }
  const { code, fields } = refusalOf(unwrap(error));
  if (errorStatuses[code] >= 500) {
    // The route's pattern, never its address, which may hold a private link.
    request.log.error({ err: unwrap(error), route: request.routeOptions.url }, 'request failed');
  }
  return {
    status: errorStatuses[code],
    code,
    message: t(`error.${code}`),
    fields:
      fields && Object.fromEntries(Object.entries(fields).map(([name, key]) => [name, t(key)])),
  };
}

export function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const t = translators[pickLanguage(request.headers['accept-language'])];
  const { status, ...error } = describeError(thrown, t, request);
  void reply
    .code(status)
    .type('application/json')
    .removeHeader('content-disposition')
    .send({ error } satisfies ErrorReply);
}
