import type { ProductSummary } from '@toptan/contract/search';
import { nameKey } from '@toptan/contract/text';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';

const KEPT_SEARCHES = 5;
const KEPT_PRODUCTS = 12;

interface BrowsingHistory {
  searches: string[];
  products: ProductSummary[];
}

/** What was searched for and looked at on this phone, newest first. */
export const useBrowsingHistory = create<BrowsingHistory>()(
  persist((): BrowsingHistory => ({ searches: [], products: [] }), keptOnDevice('history', 1)),
);

const { getState, setState } = useBrowsingHistory;

const otherSearches = (text: string): string[] => getState().searches.filter((each) => nameKey(each) !== nameKey(text));
const otherProducts = (id: number): ProductSummary[] => getState().products.filter((each) => each.id !== id);

export function rememberSearch(text: string): void {
  if (text.trim()) setState({ searches: [text, ...otherSearches(text)].slice(0, KEPT_SEARCHES) });
}

export function rememberProduct(product: ProductSummary): void {
  setState({ products: [product, ...otherProducts(product.id)].slice(0, KEPT_PRODUCTS) });
}

export const forgetSearch = (text: string): void => void setState({ searches: otherSearches(text) });
export const forgetProduct = (id: number): void => void setState({ products: otherProducts(id) });
export const forgetProducts = (): void => void setState({ products: [] });
