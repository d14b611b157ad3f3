import { resolve } from 'node:path';
import { z } from 'zod';
import { paymentSettings } from './payments/settings';

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TOPTAN_DATA: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }).optional(),
  TOPTAN_TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')))
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const schema = z.intersection(variables, paymentSettings);

export type Settings = z.output<typeof schema>;
export type Environment = Record<string, string | undefined>;

/** Checks the environment and names every setting that is wrong. An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Wrong settings:', ...faults].join('\n'));
}
