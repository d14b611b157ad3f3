import { z } from 'zod';

export const paymentSettings = z.object({
  TOPTAN_IBAN: z.string().optional(),
  TOPTAN_ACCOUNT_NAME: z.string().optional(),
});
