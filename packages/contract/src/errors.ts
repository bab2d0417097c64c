import { z } from 'zod';

/** Every refusal and its HTTP status. Its text is the message `error.<code>`. */
export const errorStatuses = {
  invalid_input: 400,
  wrong_code: 400,
  wrong_setup_code: 403,
  passkey_refused: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  unknown_machine: 404,
  too_large: 413,
  unsupported_file: 415,
  too_many_requests: 429,
  too_many_reports: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,

  already_set_up: 409,
  duplicate: 409,
  id_taken: 409,
  in_use: 409,
  last_administrator: 409,
  inactive_machine: 409,
  file_missing: 409,

  blocked_transition: 409,
  order_cancelled: 409,
  order_reassigned: 409,
  already_checked_in: 409,
  not_checked_in: 409,
  already_rated: 409,
  awaiting_rating: 409,
  undecided_costs: 409,
  order_settled: 409,
  order_closed: 409,

  already_decided: 409,
  cost_edited: 409,
  too_many_costs: 409,
  currency_in_use: 409,
  insufficient_stock: 409,
  return_exceeds_issue: 409,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
