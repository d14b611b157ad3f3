import { z } from 'zod';
import { typedText } from './wire';

// What a product may hold. The seller's form, the routes and the import all check against these.

export const MAX_PHOTOS = 8;
export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;
export const MAX_VARIANTS = 100;
export const DEFAULT_DISPATCH_DAYS = 2;

export const listingFields = {
  title: typedText(300).min(1),
  brand: typedText(100),
  description: typedText(5000),
  sku: typedText(100),
  barcode: typedText(64),
  dispatchDays: z.int().min(0).max(10),
  optionLabel: typedText(100),
  /** In kuruş: above 0, and at most ₺10 million. */
  price: z.int().positive().max(1_000_000_000),
  stock: z.int().min(0).max(10_000_000),
};

export const storeName = typedText(100).min(1);
