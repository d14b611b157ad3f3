import type { FilterChoices, SearchPage, SearchQuery } from '@toptan/contract/search';
import { PAGE_SIZE } from '@toptan/contract/wire';
import type { BarcodeBearer } from './barcodes';
import { tally } from './counting';
import { brandCounts, categoryCounts, filterChoicesOf } from './facets';
import { anyOfferWillDo, offerFinder, type Filters } from './filtering';
import type { SearchIndex } from './index/search-index';
import { matchQuery, REACHES, type Reach } from './matching';
import { expand } from './query/expand';
import { withScratch } from './scratch';
import { serializePage } from './serializer';
import { slotsRanked } from './sorting';
import { suggestSpelling } from './typos';
import { understand, type Understanding } from './understanding';
import { filterToDrop, wordToDrop } from './way-out';

const BRANDS_WITH_PAGE = 20;

interface Found extends Understanding {
  filters: Filters;
  reaches: Reach[];
}

/** The products that bear the text as a barcode if any do, or else those that its words find. */
function find(index: SearchIndex, request: SearchQuery, bearers: BarcodeBearer[]): Found {
  const reaches = (request.sort ?? 'relevance') === 'relevance' ? REACHES.ranked : REACHES.sorted;
  const scanned = new Set(bearers.flatMap(({ productId }) => index.slotOf(productId) ?? []));
  if (scanned.size === 0) {
    const { query, matches, corrected } = understand(index, request.q ?? '', reaches);
    return { query, matches, corrected, filters: request, reaches };
  }
  const filters = { ...request, variantIds: new Set(bearers.map(({ variantId }) => variantId)) };
  return { query: expand(index, ''), matches: Uint32Array.from(scanned), corrected: false, filters, reaches };
}

function wayOutOf(index: SearchIndex, { query, matches, filters, reaches }: Found): SearchPage['wayOut'] {
  const totalOf = (text: string): number =>
    tally(index, matchQuery(index, expand(index, text), reaches), filters).hits.length;
  return filterToDrop(index, matches, filters) ?? wordToDrop(query, totalOf);
}

/** One page of products, with the total and the counts, as JSON. */
export const searchProducts = (index: SearchIndex, request: SearchQuery, bearers: BarcodeBearer[]): Buffer =>
  withScratch(() => {
    const { page = 1, sort = 'relevance' } = request;
    const found = find(index, request, bearers);
    const { query, matches, filters, corrected } = found;
    const counts = tally(index, matches, filters);
    const { hits } = counts;
    const slots = slotsRanked(index, found, counts, sort, (page - 1) * PAGE_SIZE, page * PAGE_SIZE);
    return serializePage(index, slots, anyOfferWillDo(filters) ? undefined : offerFinder(index, filters), {
      total: hits.length,
      page,
      pageSize: PAGE_SIZE,
      facets: {
        brands: brandCounts(index, counts, counts.brandIds, BRANDS_WITH_PAGE, filters.brand),
        categories: categoryCounts(counts),
        price: counts.price,
      },
      correctedQuery: corrected ? query.text : null,
      suggestedQuery: corrected || matches.length === 0 ? null : suggestSpelling(index, query, matches.length),
      wayOut: hits.length === 0 ? wayOutOf(index, found) : null,
    });
  });

export const searchFilterChoices = (
  index: SearchIndex,
  request: SearchQuery & { brandText?: string },
  bearers: BarcodeBearer[],
): FilterChoices =>
  withScratch(() => {
    const { matches, filters } = find(index, request, bearers);
    return filterChoicesOf(index, matches, filters, request.brandText);
  });
