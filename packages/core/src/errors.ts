/** Each error code with its HTTP status. `locales/errors.ts` has the texts. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  idempotency_key_required: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  version_conflict: 409,
  idempotency_key_reused: 409,
  invalid_transition: 409,
  base_currency_locked: 409,
  import_partly_received: 409,
  import_has_container_cost: 409,
  fee_belongs_to_payment: 409,
  bank_matched: 409,
  bank_not_connected: 409,
  bank_account_in_use: 409,
  rate_in_use: 409,
  last_owner: 409,
  team_full: 409,
  too_many_invitations: 409,
  too_many_documents: 409,
  already_in_company: 409,
  invitation_invalid: 410,
  bank_details_unacknowledged: 409,
  bank_details_edited: 409,
  bank_account_missing: 409,
  draft_already_prepared: 409,
  draft_not_ready: 409,
  payee_iban_invalid: 409,
  payee_swift_missing: 409,
  payee_name_not_latin: 409,
  insufficient_stock: 409,
  stock_too_large: 409,
  recount_needed: 409,
  count_in_progress: 409,
  price_list_in_use: 409,
  link_invalid: 410,
  stock_reserved: 409,
  not_available: 409,
  order_not_available: 409,
  no_remainder: 409,
  price_missing: 409,
  cart_outdated: 409,
  order_invoiced: 409,
  too_many_open_orders: 409,
  quote_converted: 409,
  invoice_carried_over: 409,
  nothing_overdue: 409,
  store_email_missing: 409,
  nothing_to_plan: 409,
  round_full: 409,
  stop_ended: 409,
  similar_supplier: 409,
  payload_too_large: 413,
  unsupported_file_type: 415,
  image_too_large: 422,
  invalid_reference: 422,
  match_exceeds_line: 422,
  match_not_convertible: 422,
  match_rate_missing: 422,
  refund_exceeds_payments: 422,
  bank_currency_differs: 422,
  unprintable_logo: 422,
  spreadsheet_has_errors: 422,
  rate_file_unrecognized: 422,
  rate_file_invalid_line: 422,
  rate_file_ambiguous_dates: 422,
  rate_limited: 429,
  too_many_emails: 429,
  internal: 500,
  sharing_unavailable: 501,
  unreachable: 503,
  offline_too_long: 503,
  bank_details_offline: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const FIELD_ERROR_CODES = [
  "required",
  "invalid",
  "invalid_character",
  "invalid_email",
  "invalid_number",
  "invalid_integer",
  "invalid_date",
  "invalid_sign_in_code",
  "invalid_container_number",
  "invalid_imo",
  "invalid_swift",
  "invalid_server_address",
  "https_required",
  "server_unreachable",
  "server_unavailable",
  "server_unrecognized",
  "too_many_decimals",
  "not_positive",
  "too_small",
  "too_large",
  "too_long",
  "too_many_lines",
  "no_lines",
  "fractional_units",
  "line_received",
  "line_has_costs",
  "below_received",
  "fixed_by_receipt",
  "fixed_by_payment",
  "already_used",
  "already_in_team",
  "rate_missing",
  "date_in_future",
  "date_before_arrival",
  "vat_exceeds_amount",
  "credit_exceeds_goods",
  "exceeds_outstanding",
  "exceeds_amount_due",
  "negative_total",
  "invalid_next_number",
  "number_repeats",
  "number_leaves_gap",
  "invalid_siret",
  "invalid_vat_number",
  "invalid_iban",
  "date_in_past",
  "exceeds_creditable_qty",
  "exceeds_creditable_amount",
  "no_quantity",
  "empty_order",
  "prices_differ",
  "exceeds_balance",
  "allocations_differ",
  "payment_amount_differs",
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export type ErrorParams = Record<string, string | number>;

export interface FieldError {
  code: FieldErrorCode;
  params?: ErrorParams;
}

/** Keyed by the field's path in the input: "lines.2.qty". */
export type FieldErrors = Record<string, FieldError>;

/** A refusal that concerns several records may also list them. */
export type RefusalParams = Record<string, ErrorParams[string] | ErrorParams[]>;

export interface ErrorBody {
  code: ErrorCode;
  params: RefusalParams;
  fields: FieldErrors;
}

/** An expected refusal. It crosses the API as an ErrorBody, and the client translates it. */
export class AppError extends Error {
  override readonly name = "AppError";

  constructor(
    readonly code: ErrorCode,
    readonly params: RefusalParams = {},
    readonly fields: FieldErrors = {},
  ) {
    super(`${code} ${JSON.stringify({ ...params, ...fields })}`);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  toJSON(): ErrorBody {
    return { code: this.code, params: this.params, fields: this.fields };
  }
}

export function createFieldError(
  path: string,
  code: FieldErrorCode,
  params?: ErrorParams,
): AppError {
  return new AppError("invalid_input", {}, { [path]: { code, params } });
}
