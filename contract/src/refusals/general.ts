/** Refusal codes with their HTTP status. */
export const generalRefusals = {
  INVALID_REQUEST: 400,
  SIGN_IN_REQUIRED: 401,
  SELLERS_ONLY: 403,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  NOT_AN_IMAGE: 415,
  TOO_MANY_REQUESTS: 429,
} as const;
