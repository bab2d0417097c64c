import type { ErrorCode } from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';

/** A typed refusal. Thrown inside a transaction, it rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: Record<string, MessageKey>
  ) {
    super(code);
  }
}

export function invalidField(field: string, message: MessageKey): Refusal {
  return new Refusal('invalid_input', { [field]: message });
}

/** The first row of a query, or a refusal if it has none. */
export function found<Row>(rows: readonly Row[], code: ErrorCode = 'not_found'): Row {
  const [row] = rows;
  if (row === undefined) throw new Refusal(code);
  return row;
}

export class DatabaseUnavailable extends Error {}
