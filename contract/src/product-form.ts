import { z } from 'zod';
import { categoryId } from './categories';
import { listingFields, MAX_VARIANTS } from './listing';
import { moneyWithin } from './money';
import { nameKey } from './text';
import { id } from './wire';

const price = moneyWithin(listingFields.price);

/** A new stock figure travels with the one that the seller last saw. Leave both out to keep the stock. */
const stockChange = { stock: listingFields.stock.optional(), seenStock: z.int().optional() };

const NEEDS_SEEN_STOCK = { path: ['seenStock'], message: 'Send the stock that the seller last saw' };

/** With an `id` it changes that variant; without, it adds one. */
const variantForm = z
  .object({ id: id.optional(), optionLabel: listingFields.optionLabel, price, ...stockChange })
  .refine((row) => row.id !== undefined || row.stock !== undefined, { path: ['stock'], message: 'Required' })
  .refine((row) => row.id === undefined || row.stock === undefined || row.seenStock !== undefined, NEEDS_SEEN_STOCK);
export type VariantForm = z.output<typeof variantForm>;

export const OPTION_UNNAMED = 'Name each option when there are several';
export const OPTION_REPEATED = 'This option is listed twice';

const variantForms = z
  .array(variantForm)
  .min(1)
  .max(MAX_VARIANTS)
  .superRefine((rows, context) => {
    const [labels, ids] = [new Set<string>(), new Set<number>()];
    for (const [index, row] of rows.entries()) {
      const label = nameKey(row.optionLabel);
      const unnamed = label === '' && rows.length > 1;
      if (unnamed || labels.has(label) || (row.id !== undefined && ids.has(row.id))) {
        const message = unnamed ? OPTION_UNNAMED : OPTION_REPEATED;
        context.addIssue({ code: 'custom', path: [index, 'optionLabel'], message });
      }
      labels.add(label);
      if (row.id !== undefined) ids.add(row.id);
    }
  });

/** What adds or edits a product. An edit keeps an optional field that is left out, and archives such a variant. */
export const productForm = z.object({
  title: listingFields.title,
  categoryId,
  brand: listingFields.brand.optional(),
  description: listingFields.description.optional(),
  barcode: listingFields.barcode.optional(),
  dispatchDays: listingFields.dispatchDays.optional(),
  active: z.boolean().optional(),
  variants: variantForms,
});
export type ProductForm = z.output<typeof productForm>;

export const quickEditForm = z
  .object({ price: price.optional(), ...stockChange })
  .refine((edit) => edit.price !== undefined || edit.stock !== undefined, 'Send a price or a stock')
  .refine((edit) => edit.stock === undefined || edit.seenStock !== undefined, NEEDS_SEEN_STOCK);
export type QuickEditForm = z.output<typeof quickEditForm>;

/** What STOCK_CHANGED carries: the present stock of each variant that the seller saw otherwise. */
export const stockChanges = z.object({ variants: z.array(z.object({ id, stock: z.int() })) });
