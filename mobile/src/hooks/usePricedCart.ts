import type { Offer } from '@toptan/contract/cart';
import { priceCart, type CartPrice } from '@toptan/contract/pricing';
import type { Voucher } from '@toptan/contract/voucher';
import { useCart, type HeldLine } from '@/stores/cart';

export type OfferedLine = Offer & { qty: number };

export interface PricedCart extends CartPrice<OfferedLine> {
  offered: OfferedLine[];
  /** These stay in the cart, outside its totals and its order. */
  unavailable: HeldLine[];
  voucher: Voucher | null;
  exceedsStock: boolean;
}

function priced(lines: HeldLine[], voucher: Voucher | null): PricedCart {
  const offered = lines.flatMap(({ offer, qty }) => (offer ? [{ ...offer, qty }] : []));
  return {
    ...priceCart(offered, voucher, Date.now()),
    offered,
    unavailable: lines.filter(({ offer }) => !offer),
    voucher,
    exceedsStock: offered.some(({ qty, stock }) => qty > stock),
  };
}

export function usePricedCart(): PricedCart {
  const { lines, voucher } = useCart();
  return priced(lines, voucher);
}
