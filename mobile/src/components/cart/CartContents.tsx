import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import type { PricedCart } from '@/hooks/usePricedCart';
import { CartTotals } from './CartTotals';
import { RemoveLine } from './RemoveLine';
import { StoreBasket } from './StoreBasket';
import { VoucherBox } from './VoucherBox';

/** The lines by store, those no longer on sale, the voucher and the totals. */
export function CartContents({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  const buyable = cart.offered.length > 0;
  return (
    <>
      {cart.groups.map((group) => (
        <StoreBasket key={group.store.id} group={group} />
      ))}
      {cart.unavailable.map((line) => (
        <ListRow
          key={line.variantId}
          icon="slash"
          title={line.title || t('cart.unnamed')}
          detail={t('cart.unavailable')}
          trailing={<RemoveLine line={line} />}
        />
      ))}
      {buyable && <VoucherBox cart={cart} />}
      {buyable && <CartTotals cart={cart} />}
    </>
  );
}
