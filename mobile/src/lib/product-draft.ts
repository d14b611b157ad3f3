import { categoryId } from '@toptan/contract/categories';
import { DEFAULT_DISPATCH_DAYS, listingFields } from '@toptan/contract/listing';
import { formatLira, readLira, toLira, type Language } from '@toptan/contract/money';
import { OPTION_REPEATED, OPTION_UNNAMED, productForm, type ProductForm } from '@toptan/contract/product-form';
import type { SellerProduct } from '@toptan/contract/seller-products';
import { nameKey } from '@toptan/contract/text';
import { z } from 'zod';

// The product form as it is typed, and its way to what the server takes.

export type OwnVariant = SellerProduct['variants'][number];

const typedPrice = z
  .string()
  .transform((text, context) => {
    const reading = readLira(text);
    if (reading.kind === 'amount') return reading.kurus;
    context.addIssue({
      code: 'custom',
      message: reading.kind === 'ambiguous' ? 'listing.ambiguousPrice' : 'search.notAPrice',
    });
    return z.NEVER;
  })
  .pipe(listingFields.price);

const typedCount = z.string().trim().regex(/^\d+$/, 'listing.notACount').transform(Number);

export const priceAndStock = z.object({ price: typedPrice, stock: typedCount.pipe(listingFields.stock) });

const variantRow = priceAndStock.extend({ variantId: z.number().optional(), optionLabel: listingFields.optionLabel });

const OPTION_TEXTS: Record<string, string> = {
  [OPTION_UNNAMED]: 'listing.optionUnnamed',
  [OPTION_REPEATED]: 'listing.optionRepeated',
};

const variantRows = z.array(variantRow).superRefine((rows, context) => {
  const checked = productForm.shape.variants.safeParse(rows.map((row) => ({ ...row, price: toLira(row.price) })));
  for (const { path, message } of checked.error?.issues ?? []) {
    if (OPTION_TEXTS[message]) context.addIssue({ code: 'custom', path, message: OPTION_TEXTS[message] });
  }
});

export const productDraft = productForm.required().extend({
  categoryId: z.string().min(1, 'listing.chooseCategory').pipe(categoryId),
  dispatchDays: typedCount.pipe(listingFields.dispatchDays),
  variants: variantRows,
});
export type TypedProduct = z.input<typeof productDraft>;
export type CheckedProduct = z.output<typeof productDraft>;

export const BLANK_VARIANT = { optionLabel: '', price: '', stock: '' };

/** Without grouping, since "1.250" can be read in two ways. */
export const typedFigures = ({ price, stock }: OwnVariant, language: Language): z.input<typeof priceAndStock> => ({
  price: formatLira(price, language).replace(/₺|[.,](?=\d{3})/g, ''),
  stock: String(stock),
});

export const draftOf = (product: SellerProduct | undefined, language: Language): TypedProduct => ({
  title: product?.title ?? '',
  categoryId: product?.categoryId ?? '',
  brand: product?.brand ?? '',
  description: product?.description ?? '',
  barcode: product?.barcode ?? '',
  dispatchDays: String(product?.dispatchDays ?? DEFAULT_DISPATCH_DAYS),
  active: product?.active ?? true,
  variants: product?.variants.map((variant) => ({
    variantId: variant.id,
    optionLabel: variant.optionLabel,
    ...typedFigures(variant, language),
  })) ?? [BLANK_VARIANT],
});

/** An unchanged stock is left out, so that a sale in the meantime neither refuses the save nor is undone by it. */
export const stockEdit = (stock: number, seenStock: number): { stock?: number; seenStock?: number } =>
  stock === seenStock ? {} : { stock, seenStock };

/** `seen` are the variants as the seller last saw them. An option removed and added again is still its variant. */
export function productBody(draft: CheckedProduct, seen: OwnVariant[]): ProductForm {
  const removed = seen.filter(({ id }) => !draft.variants.some((row) => row.variantId === id));
  const variants = draft.variants.map(({ variantId, stock, ...row }) => {
    const known = variantId
      ? seen.find(({ id }) => id === variantId)
      : removed.find(({ optionLabel }) => nameKey(optionLabel) === nameKey(row.optionLabel));
    return known ? { ...row, id: known.id, ...stockEdit(stock, known.stock) } : { ...row, stock };
  });
  return { ...draft, variants };
}
