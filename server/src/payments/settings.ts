import { iban } from '@toptan/contract/iban';
import { readLira } from '@toptan/contract/money';
import type { PaymentMethod } from '@toptan/contract/order';
import { WHOLE } from '@toptan/contract/shares';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

/** `10`, `7,5` or `%7.5`, in hundredths of a percent. */
export const percentage = z
  .string()
  .transform((text) => readLira(text.replace('%', '')))
  .transform((reading) => (reading.kind === 'amount' ? reading.kurus : -1))
  .refine((hundredths) => hundredths >= 0 && hundredths <= WHOLE, 'must be a percentage from 0 to 100');

export const paymentSettings = z.object({
  TOPTAN_IBAN: iban.optional(),
  TOPTAN_ACCOUNT_NAME: z.string().optional(),
  TOPTAN_COMMISSION_PERCENT: percentage.prefault('10'),
  TOPTAN_PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  TOPTAN_BANK_GATEWAY_URL: webAddress.optional(),
  TOPTAN_BANK_API_URL: webAddress.optional(),
  TOPTAN_BANK_CLIENT_ID: z.string().optional(),
  TOPTAN_BANK_STORE_KEY: z.string().optional(),
  TOPTAN_BANK_API_USER: z.string().optional(),
  TOPTAN_BANK_API_PASSWORD: z.string().optional(),
  TOPTAN_BANK_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(10_000),
});
type PaymentSettings = z.output<typeof paymentSettings>;

const NEEDS = {
  card: [
    'TOPTAN_BANK_GATEWAY_URL',
    'TOPTAN_BANK_API_URL',
    'TOPTAN_BANK_CLIENT_ID',
    'TOPTAN_BANK_STORE_KEY',
    'TOPTAN_BANK_API_USER',
    'TOPTAN_BANK_API_PASSWORD',
  ],
  transfer: ['TOPTAN_IBAN', 'TOPTAN_ACCOUNT_NAME'],
} as const;

export type BankAccess = Record<(typeof NEEDS.card)[number], string>;
export type BankSettings = BankAccess & Pick<PaymentSettings, 'TOPTAN_BANK_TIMEOUT_MS'>;

const METHODS: PaymentMethod[] = ['card', 'transfer'];

const lackingFor = (method: PaymentMethod, settings: PaymentSettings): string[] =>
  NEEDS[method].filter((name) => settings[name] === undefined);

export const offeredMethods = (settings: PaymentSettings): PaymentMethod[] =>
  METHODS.filter((method) => lackingFor(method, settings).length === 0);

export const hasBank = <Given extends PaymentSettings>(settings: Given): settings is Given & BankSettings =>
  lackingFor('card', settings).length === 0;

/** Names what is missing from each method that the operator began to set up. */
export const unfinishedMethods = (settings: PaymentSettings): string[] =>
  METHODS.flatMap((method) => {
    const lacking = lackingFor(method, settings);
    const isBegun = lacking.length > 0 && lacking.length < NEEDS[method].length;
    return isBegun ? [`Payment by ${method} is not offered: set ${lacking.join(', ')}`] : [];
  });
