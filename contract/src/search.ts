import { z } from 'zod';
import { rating } from './catalogue';
import { categoryId } from './categories';
import { money, toKurus, toLira } from './money';
import { defineRoute } from './route';
import { id, pageNumber, pageOf } from './wire';

export const MAX_QUERY_LENGTH = 200;
export const MAX_BRAND_FILTERS = 50;

export const sortOrder = z.enum(['relevance', 'price_asc', 'price_desc', 'newest']);
export type SortOrder = z.infer<typeof sortOrder>;

/** Never trimmed: a trailing space says that the last word is finished. */
const queryText = z.string().max(MAX_QUERY_LENGTH, `At most ${MAX_QUERY_LENGTH} characters`);

const priceBound = z.codec(z.string().regex(/^\d{1,9}(\.\d{1,2})?$/, 'Must be lira, such as 149.9'), z.int(), {
  decode: (lira) => toKurus(Number(lira)),
  encode: (kurus) => String(toLira(kurus)),
});

const brandName = z.string().max(100);
const brandList = z.codec(z.union([brandName, z.array(brandName)]), z.array(z.string()).max(MAX_BRAND_FILTERS), {
  decode: (brands) => [brands].flat(),
  encode: (brands) => brands,
});

const searchFields = z.object({
  q: queryText.optional(),
  minPrice: priceBound.optional(),
  maxPrice: priceBound.optional(),
  brand: brandList.optional(),
  categoryId: categoryId.optional(),
  storeId: id.optional(),
  inStock: z.stringbool().optional(),
  sort: sortOrder.optional(),
  page: pageNumber.optional(),
});

/** The parameters of `GET /products`, and of the app's `/search` screen. */
export const searchQuery = searchFields.refine(({ minPrice = 0, maxPrice = Infinity }) => !(minPrice > maxPrice), {
  path: ['minPrice'],
  message: 'Must not be above maxPrice',
});
export type SearchQuery = z.output<typeof searchQuery>;

/** A product as a list shows it. `price` and `variantId` are those of its cheapest matching variant. */
export const productSummary = z.object({
  id,
  variantId: id,
  title: z.string(),
  brand: z.string(),
  categoryId,
  price: money,
  /** The path of the first photo's thumbnail. */
  photo: z.string().nullable(),
  storeId: id,
  storeName: z.string(),
  rating,
  inStock: z.boolean(),
});
export type ProductSummary = z.output<typeof productSummary>;

export const brandCount = z.object({ name: z.string(), count: z.int() });
export type BrandCount = z.output<typeof brandCount>;

const categoryCount = z.object({ id: categoryId, count: z.int() });

export const filterName = z.enum(['price', 'brand', 'categoryId', 'storeId', 'inStock']);
export type FilterName = z.infer<typeof filterName>;

/** The one change that would give an empty search some products. */
const wayOut = z.discriminatedUnion('drop', [
  z.object({ drop: z.literal('filter'), filter: filterName, total: z.int() }),
  z.object({ drop: z.literal('word'), word: z.string(), query: z.string(), total: z.int() }),
]);

export const searchPage = pageOf(productSummary).extend({
  facets: z.object({
    /** The leading brands, and every ticked one. */
    brands: z.array(brandCount),
    categories: z.array(categoryCount),
    price: z.object({ min: money, max: money }).nullable(),
  }),
  correctedQuery: z.string().nullable(),
  suggestedQuery: z.string().nullable(),
  wayOut: wayOut.nullable(),
});
export type SearchPage = z.output<typeof searchPage>;

export const searchRoute = defineRoute({
  method: 'GET',
  url: '/products',
  config: { access: 'public' },
  schema: { summary: 'Search and browse products', querystring: searchQuery, response: { 200: searchPage } },
});

export const filterChoices = z.object({
  total: z.int(),
  /** The leading brands whose name matches `brandText`, and every ticked one. */
  brands: z.array(brandCount),
  /** How many brands match, listed or not. */
  brandTotal: z.int(),
  categories: z.array(categoryCount),
  stores: z.array(z.object({ id, name: z.string(), count: z.int() })),
  /** Consecutive price bands from the lowest matching price to the highest. */
  histogram: z.array(z.object({ from: money, to: money, count: z.int() })),
});
export type FilterChoices = z.output<typeof filterChoices>;

export const filterChoicesRoute = defineRoute({
  method: 'GET',
  url: '/products/facets',
  config: { access: 'public' },
  schema: {
    summary: 'Everything the filter sheet shows for a search',
    querystring: searchQuery.safeExtend({ brandText: brandName.optional() }),
    response: { 200: filterChoices },
  },
});

export const suggestions = z.object({
  /** Whole queries to search for. */
  completions: z.array(z.string()),
  /** Brands and categories whose name the text begins, each to be opened as a filter without the text. */
  brands: z.array(brandCount),
  categories: z.array(categoryCount),
});
export type Suggestions = z.output<typeof suggestions>;

export const suggestionsRoute = defineRoute({
  method: 'GET',
  url: '/products/suggestions',
  config: { access: 'public' },
  schema: {
    summary: 'Completions, brands and categories for unfinished text',
    querystring: z.object({ q: queryText.optional() }),
    response: { 200: suggestions },
  },
});
