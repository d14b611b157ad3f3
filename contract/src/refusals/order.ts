/** What some of these carry beside `code` is in `orderRefusalDetails`. */
export const orderRefusals = {
  CART_FULL: 409,
  VOUCHER_UNKNOWN: 422,
  VOUCHER_EXPIRED: 422,
  VOUCHER_USED_UP: 422,
  VOUCHER_WRONG_STORE: 422,
  VOUCHER_MIN_SPEND: 422,
  VOUCHER_CODE_TAKEN: 409,
  OUT_OF_STOCK: 409,
  TOTAL_CHANGED: 409,
  METHOD_NOT_OFFERED: 409,
  TOO_MANY_UNPAID: 409,
  IDEMPOTENCY_KEY_REUSED: 409,
  /** The order or shipment has moved on: fetch it again. */
  WRONG_STATE: 409,
} as const;
