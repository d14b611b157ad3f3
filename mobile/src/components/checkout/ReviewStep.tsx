import { formatPhone } from '@toptan/contract/contact';
import type { PaymentMethod } from '@toptan/contract/order';
import type { OrderRequest } from '@toptan/contract/ordering';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartContents } from '@/components/cart/CartContents';
import { AmountRow } from '@/components/ui/AmountRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { usePricedCart } from '@/hooks/usePricedCart';
import { addressLine } from '@/lib/address';
import { bareLines } from '@/stores/cart';
import type { Delivery } from '@/stores/checkout';
import { StepFrame, type Step } from './StepFrame';

interface ReviewStepProps {
  delivery: Delivery;
  method: PaymentMethod;
  /** Why the last try did not end in a paid order. */
  problem?: string;
  busy: boolean;
  onEdit: (step: Step) => void;
  onPlace: (request: OrderRequest) => void;
}

export function ReviewStep({ delivery, method, problem, busy, onEdit, onPlace }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const cart = usePricedCart();
  const { contact, address } = delivery;
  const place = (): void =>
    onPlace({
      ...delivery,
      lines: bareLines(cart.offered),
      paymentMethod: method,
      expectedTotal: cart.total,
      voucherCode: cart.voucherFault ? undefined : cart.voucher?.code,
    });

  const footer = (
    <>
      {problem && <Notice kind="error" text={problem} />}
      <AmountRow total label={t('cart.total')} amount={cart.total} />
      <OnlineButton
        label={t('checkout.place')}
        busy={busy}
        disabled={cart.exceedsStock || cart.offered.length === 0}
        onPress={place}
      />
    </>
  );
  return (
    <StepFrame step="review" onBack={() => busy || onEdit('payment')} footer={footer}>
      {/* What is changed while the order is on its way would not be part of it. */}
      <View className="gap-5" style={{ pointerEvents: busy ? 'none' : 'auto' }}>
        <View className="-mt-3">
          <ListRow
            icon="map-pin"
            title={address.recipient}
            detail={[addressLine(address), formatPhone(address.phone), contact.email].join('\n')}
            onPress={() => onEdit('delivery')}
          />
          <ListRow
            icon={method === 'card' ? 'credit-card' : 'repeat'}
            title={t(`checkout.${method}`)}
            onPress={() => onEdit('payment')}
          />
        </View>
        <CartContents cart={cart} />
      </View>
    </StepFrame>
  );
}
