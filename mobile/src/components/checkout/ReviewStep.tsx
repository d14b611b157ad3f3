import { formatPhone } from '@toptan/contract/contact';
import type { PaymentMethod } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartTotals, SumLine } from '@/components/cart/CartTotals';
import { StoreBasket } from '@/components/cart/StoreBasket';
import { VoucherBox } from '@/components/cart/VoucherBox';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormats } from '@/hooks/useFormats';
import { usePricedCart } from '@/hooks/usePricedCart';
import { bareLines } from '@/stores/cart';
import type { Delivery } from '@/stores/checkout';
import { addressLine } from './DeliveryStep';

interface ReviewStepProps {
  delivery: Delivery;
  method: PaymentMethod;
  /** Why the last try did not end in a paid order. */
  problem?: string;
  busy: boolean;
  onEdit: (step: 'delivery' | 'method') => void;
  onPlace: (request: OrderRequest) => void;
}

export function ReviewStep({ delivery, method, problem, busy, onEdit, onPlace }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const cart = usePricedCart();
  const { contact, address } = delivery;
  const voucherCode = cart.voucherFault ? undefined : cart.voucher?.code;
  const place = (): void =>
    onPlace({
      ...delivery,
      lines: bareLines(cart.offered),
      paymentMethod: method,
      expectedTotal: cart.total,
      voucherCode,
    });

  const footer = (
    <>
      {problem && <Notice kind="error" text={problem} />}
      <SumLine label={t('cart.total')} amount={lira(cart.total)} grand />
      <OnlineButton
        label={t('checkout.place')}
        busy={busy}
        disabled={cart.exceedsStock || cart.offered.length === 0}
        onPress={place}
      />
    </>
  );
  return (
    <ScreenFrame
      back={() => onEdit('method')}
      label={t('checkout.step', { step: 3 })}
      title={t('checkout.review')}
      footer={footer}
    >
      <View>
        <ListRow
          icon="map-pin"
          title={address.recipient}
          detail={[addressLine(address), formatPhone(address.phone), contact.email].join('\n')}
          onPress={() => onEdit('delivery')}
        />
        <ListRow icon="credit-card" title={t(`checkout.${method}`)} onPress={() => onEdit('method')} />
      </View>
      {cart.groups.map((group) => (
        <StoreBasket key={group.store.id} group={group} />
      ))}
      {cart.offered.length > 0 && <VoucherBox cart={cart} />}
      <CartTotals cart={cart} />
    </ScreenFrame>
  );
}
