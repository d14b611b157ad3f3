export const sellingRefusals = {
  /** Carries `stockChanges`. */
  STOCK_CHANGED: 409,
  TOO_MANY_PHOTOS: 409,
  STORE_NAME_TAKEN: 409,
  NOT_DELIVERED: 409,
  ALREADY_REVIEWED: 409,
  THREAD_FULL: 409,
} as const;
