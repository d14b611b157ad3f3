import type { Db } from '../db/connect';

export interface BarcodeBearer {
  productId: number;
  variantId: number;
}

/** Shorter text is a size or a model number, even where a seller has typed it into the barcode field. */
const BARCODE = /^(?=.*\d)[\w./-]{8,64}$/;

/** Scanners report one product's code as 12, 13 or 14 digits, with zeros in front. */
function spellingsOf(code: string): string[] {
  if (!/^\d{12,14}$/.test(code)) return [code, code.toUpperCase()];
  return [code, ...[12, 13, 14].map((length) => code.replace(/^0+/, '').padStart(length, '0'))];
}

/** The variants that bear the text as their own barcode or as their product's. */
export async function findBarcode(db: Db, text: string): Promise<BarcodeBearer[]> {
  // The digits under a barcode are printed in groups.
  const code = /^[\d\s]+$/.test(text) ? text.replace(/\s/g, '') : text.trim();
  if (!BARCODE.test(code)) return [];
  const codes = spellingsOf(code);
  const live = db.selectFrom('variants').select(['productId', 'id as variantId']).where('archived', '=', 0);
  const products = db.selectFrom('products').select('id').where('barcode', 'in', codes);
  return live
    .where('barcode', 'in', codes)
    .union(live.where('productId', 'in', products))
    .execute();
}
