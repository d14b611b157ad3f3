export const accountRefusals = {
  EMAIL_TAKEN: 409,
  /** At sign-in, for an unknown address and a wrong password alike. */
  WRONG_CREDENTIALS: 401,
  /** From a member who is signed in and stays so. */
  WRONG_PASSWORD: 403,
  /** A reset or invitation code that is unknown, used or expired. */
  WRONG_CODE: 400,
  ALREADY_SELLER: 409,
  TOO_MANY_ADDRESSES: 409,
  TOO_MANY_FAVOURITES: 409,
} as const;
