import { isMessageKey, type Translate } from '@after-sales/locales';

/** A refusal from the server or, with status 0 and code `offline` or `timeout`, no answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

/** What to tell the user. The server words its refusals; the app words its own failures. */
export function errorText(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError)) return t('error.unexpected');
  const key = `error.${error.code}`;
  return error.message || t(isMessageKey(key) ? key : 'error.unexpected');
}

/** The server considered the request and said no, so sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'bad_reply') return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
