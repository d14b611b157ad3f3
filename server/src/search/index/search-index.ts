import { meanRating, thumbnailPath } from '@toptan/contract/catalogue';
import { CATEGORY_IDS, CATEGORY_NAMES } from '@toptan/contract/categories';
import { sortOrder, type ProductSummary } from '@toptan/contract/search';
import { photoNamesOf } from '../../catalogue/photo-names';
import { Thesaurus } from '../query/thesaurus';
import { COST } from '../ranking/costs';
import { Brands } from './brands';
import { Columns } from './columns';
import { Field } from './field';
import { IntLists } from './int-lists';
import type { Listing } from './listings';
import { Shelf } from './shelf';
import { SlotSet } from './slot-set';
import { NO_WORD, Vocabulary } from './vocabulary';

/** An offer is a variant as three integers in `SearchIndex.offers`, at these distances from its start. */
export const PRICE = 0;
export const IN_STOCK = 1;
export const VARIANT_ID = 2;
export const OFFER_SIZE = 3;

/** What a tile shows and no search reads. */
interface Tile {
  title: string;
  brand: string;
  photo: string | undefined;
  rating: number | null;
  /** The serializer's copy of the whole tile. */
  encoded: string | undefined;
}

/** From 0 to 1: a rating that few reviews back counts for little, and a photo counts for a star. */
function appealOf({ starSum, ratingCount }: Listing['product'], hasPhoto: boolean): number {
  const [priorStars, priorReviews] = [3.5, 3];
  return ((starSum + priorStars * priorReviews) / (ratingCount + priorReviews) + Number(hasPhoto)) / 6;
}

/** The visible products in memory. Each has a slot: its place in every column, and its number in every bitmap. */
export class SearchIndex {
  readonly vocabulary = new Vocabulary();
  /** The title, then the brand. */
  readonly names = new Field(this.vocabulary);
  /** The category's name, the option labels and the description. */
  readonly details = new Field(this.vocabulary);
  readonly brands = new Brands();
  /** Each product's variants: those in stock first, then the cheapest first. */
  readonly offers = new IntLists();
  readonly columns = new Columns();
  readonly visible = new SlotSet();
  /** The visible products of each category, in the order of CATEGORY_IDS. */
  readonly shelves = CATEGORY_IDS.map(() => new Shelf(this.columns));
  readonly tiles: (Tile | undefined)[] = [];
  thesaurus = new Thesaurus([]);

  /** Counts the updates, so that what was worked out from the index can tell when it is stale. */
  private version = 0;

  /** A product keeps its slot while it is hidden, so slots stay in the order in which products were first seen. */
  private readonly slotOfProduct = new Map<number, number>();
  private storeNames = new Map<number, string>();

  slotOf(productId: number): number | undefined {
    const slot = this.slotOfProduct.get(productId);
    return slot !== undefined && this.tiles[slot] ? slot : undefined;
  }

  /** Adds or replaces a product, or without a listing removes it. */
  update(productId: number, listing: Listing | undefined): void {
    let slot = this.slotOfProduct.get(productId);
    if (slot === undefined && !listing) return;
    slot ??= this.newSlot(productId);
    const old = this.tiles[slot];
    const oldShelf = old && this.shelves[this.columns.categories[slot]!];
    if (old) this.brands.count(old.brand, -1);
    if (listing) this.fill(slot, listing);
    else this.empty(slot);
    this.visible.put(slot, listing !== undefined);
    const shelf = listing && this.shelves[this.columns.categories[slot]!];
    if (shelf !== oldShelf) oldShelf?.put(slot, false);
    shelf?.put(slot, true);
    this.columns.versions[slot] = ++this.version;
    for (const touched of [oldShelf, shelf]) if (touched) touched.version = this.version;
  }

  /** Does the sorting that would otherwise fall on the first searches. */
  prepare(): void {
    for (const shelf of this.shelves) for (const sort of sortOrder.options) shelf.sortedBy(sort);
    this.brands.precedence();
  }

  storeNameOf(storeId: number): string {
    return this.storeNames.get(storeId) ?? '';
  }

  renameStores(names: Map<number, string>): void {
    this.storeNames = names;
    for (const tile of this.tiles) if (tile) tile.encoded = undefined;
  }

  /** The product as a list shows it, with the offer that starts at `offer`. */
  summaryOf(slot: number, offer: number): ProductSummary {
    const { title, brand, photo, rating } = this.tiles[slot]!;
    const { values } = this.offers;
    return {
      id: this.columns.productIds[slot]!,
      variantId: values[offer + VARIANT_ID]!,
      title,
      brand,
      categoryId: CATEGORY_IDS[this.columns.categories[slot]!]!,
      price: values[offer + PRICE]!,
      photo: photo === undefined ? null : thumbnailPath(photo),
      storeId: this.columns.storeIds[slot]!,
      storeName: this.storeNameOf(this.columns.storeIds[slot]!),
      rating,
      inStock: values[offer + IN_STOCK] === 1,
    };
  }

  private newSlot(productId: number): number {
    const slot = this.slotOfProduct.size;
    this.slotOfProduct.set(productId, slot);
    this.columns.makeRoomFor(slot);
    this.columns.productIds[slot] = productId;
    return slot;
  }

  private fill(slot: number, { product, variants }: Listing): void {
    const { title, brand, categoryId, description } = product;
    const [photo] = photoNamesOf(product.photos);
    const rating = meanRating(product.starSum, product.ratingCount);
    this.tiles[slot] = { title, brand, photo, rating, encoded: undefined };
    this.names.set(slot, [title, brand]);
    this.details.set(slot, [CATEGORY_NAMES[categoryId].tr, ...variants.map((v) => v.optionLabel), description]);
    const offers: number[] = [];
    for (const { price, stock, id } of variants) offers.push(price, Number(stock > 0), id);
    this.offers.set(slot, offers);
    const { columns } = this;
    const prices = variants.map((variant) => variant.price);
    columns.inStock[slot] = offers[IN_STOCK]!;
    columns.shownPrices[slot] = offers[PRICE]!;
    columns.lowestPrices[slot] = Math.min(...prices);
    columns.highestPrices[slot] = Math.max(...prices);
    columns.titleLengths[slot] = Math.min(255, this.names.tokens.get(slot).indexOf(NO_WORD));
    columns.storeIds[slot] = product.storeId;
    columns.brandIds[slot] = this.brands.count(brand, 1);
    columns.categories[slot] = CATEGORY_IDS.indexOf(categoryId);
    columns.createdAt[slot] = product.createdAt;
    const appeal = appealOf(product, photo !== undefined);
    columns.standings[slot] = COST.noAppeal * (1 - appeal) + COST.soldOut * (1 - offers[IN_STOCK]!);
  }

  private empty(slot: number): void {
    this.tiles[slot] = undefined;
    this.names.set(slot, []);
    this.details.set(slot, []);
    this.offers.set(slot, []);
  }
}
