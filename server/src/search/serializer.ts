import { productSummary, searchPage, type SearchPage } from '@toptan/contract/search';
import { encoderOf } from '../http/serializer';
import type { SearchIndex } from './index/search-index';

// Turning 20 products into JSON and that into UTF-8 took longer than finding them. So a product is encoded once,
// when it is first shown, and a page is joined from the bytes.

const [summaryOnWire, restOnWire] = [encoderOf(productSummary), encoderOf(searchPage.omit({ items: true }))];

/** JSON in UTF-8, held as a string with one byte to a character, which is the cheapest kind to keep and to join. */
const encoded = (value: unknown): string => Buffer.from(JSON.stringify(value)).toString('latin1');

const encodedSummary = (index: SearchIndex, slot: number, offer: number): string =>
  encoded(summaryOnWire(index.summaryOf(slot, offer)));

/** What `searchPage.encode` gives, as JSON. `offerOf` finds the variant to show, if a filter has a say in that. */
export function serializePage(
  index: SearchIndex,
  slots: number[],
  offerOf: ((slot: number) => number) | undefined,
  page: Omit<SearchPage, 'items'>,
): Buffer {
  const items = slots.map((slot) => {
    const usual = index.offers.starts[slot]!;
    const offer = offerOf ? offerOf(slot) : usual;
    if (offer !== usual) return encodedSummary(index, slot, offer);
    return (index.tiles[slot]!.encoded ??= encodedSummary(index, slot, offer));
  });
  return Buffer.from(`{"items":[${items.join()}],${encoded(restOnWire(page)).slice(1)}`, 'latin1');
}
