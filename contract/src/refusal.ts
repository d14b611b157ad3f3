import { z } from 'zod';
import { accountRefusals } from './refusals/account';
import { generalRefusals } from './refusals/general';
import { orderRefusals } from './refusals/order';
import { sellingRefusals } from './refusals/selling';

export const REFUSAL_STATUS = { ...generalRefusals, ...accountRefusals, ...orderRefusals, ...sellingRefusals };
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/**
 * The body of every 4xx. `message` is English, for programs and operators; the app words the code itself.
 * Further members carry what the screen needs, such as `fields` for INVALID_REQUEST.
 */
export const refusalBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type RefusalBody = z.output<typeof refusalBody>;
