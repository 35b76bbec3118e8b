/** Every expected failure, with its HTTP status. */
export const REFUSAL_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_frozen: 403,
  kyc_required: 403,
  wrong_pin: 403,
  wrong_code: 403,
  wrong_credentials: 403,
  pin_not_set: 403,
  not_found: 404,
  /** The thing exists, but its state does not allow the request. */
  conflict: 409,
  fee_changed: 409,
  price_changed: 409,
  reference_conflict: 409,
  plan_locked: 409,
  deletion_blocked: 409,
  maintenance: 409,
  biller_unavailable: 409,
  code_expired: 410,
  too_large: 413,
  insufficient_funds: 422,
  limit_exceeded: 422,
  not_eligible: 422,
  pin_locked: 423,
  provider_unavailable: 424,
  rate_limited: 429,
  /** The server is overloaded, or the wallet is held by other work. Nothing was done. */
  busy: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

export interface RefusalDetails {
  /** The input to show the message beside. */
  field?: string;
  attemptsLeft?: number;
  lockedUntil?: string;
  retryAt?: string;
  /** With `fee_changed`: the charges as they are now. */
  feeKobo?: number;
  blockers?: { code: string; message: string }[];
}

/** A request that was understood and turned down. It changed no balance, and its message is fit to show. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
