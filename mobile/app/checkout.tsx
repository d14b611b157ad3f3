import { useMutation } from '@tanstack/react-query';
import type { OrderRequest } from '@toptan/contract/ordering';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { CardStep } from '@/components/checkout/CardStep';
import { DeliveryStep } from '@/components/checkout/DeliveryStep';
import { MethodStep } from '@/components/checkout/MethodStep';
import { PaymentCheck } from '@/components/checkout/PaymentCheck';
import { ReviewStep } from '@/components/checkout/ReviewStep';
import type { Step } from '@/components/checkout/StepFrame';
import { UnansweredOrder } from '@/components/checkout/UnansweredOrder';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import type { CardVerdict } from '@/hooks/useCardCheck';
import { useCartCount } from '@/hooks/useCartCount';
import { useFormats } from '@/hooks/useFormats';
import { placeOrder } from '@/lib/place-order';
import { wordOrderFailure } from '@/lib/word-order-failure';
import { noteCardReturn, useCheckout, useUnfinishedOrder } from '@/stores/checkout';

const showConfirmation = (orderId: number): void => router.replace(`/order/${orderId}?placed=1`);

export default function CheckoutRoute(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { delivery, method } = useCheckout(({ choices }) => choices);
  const { attempt, card } = useUnfinishedOrder();
  const empty = useCartCount() === 0;
  const [step, setStep] = useState<Step>(attempt || card ? 'review' : 'delivery');
  const [verdict, setVerdict] = useState<CardVerdict>();
  const placing = useMutation({
    mutationFn: (request: OrderRequest) => placeOrder(request, formats.language),
    onMutate: () => setVerdict(undefined),
  });
  const { data: placed, error, isPending: busy } = placing;

  // Called only while this screen is open, so a buyer who has left it is not pulled away from another.
  const place = (request: OrderRequest): void =>
    placing.mutate(request, { onSuccess: ({ done, orderId }) => done && showConfirmation(orderId) });

  if (card && placed?.session) {
    const end = (returned: boolean): void => {
      if (returned) noteCardReturn(card.orderId);
      placing.reset();
    };
    return <CardStep session={placed.session} onEnd={end} />;
  }
  if (card && !busy) {
    const take = (word: CardVerdict): void => (word === 'paid' ? showConfirmation(card.orderId) : setVerdict(word));
    return <PaymentCheck key={card.orderId} card={card} onVerdict={take} />;
  }
  if (attempt && (!busy || empty || !delivery)) {
    return <UnansweredOrder error={error} busy={busy} onRetry={() => place(attempt.request)} />;
  }
  if (empty) {
    return (
      <ScreenFrame back title={t('checkout.title')}>
        {!busy && !placed?.done && <EmptyCart />}
      </ScreenFrame>
    );
  }

  const problem = error ? wordOrderFailure(error, formats) : verdict && t(`checkout.verdict.${verdict}`);
  if (!delivery) return <DeliveryStep problem={problem} onDone={() => setStep('payment')} />;
  if (step === 'delivery') return <DeliveryStep onDone={() => setStep('payment')} />;
  if (step === 'payment' || !method) {
    return <MethodStep onBack={() => setStep('delivery')} onDone={() => setStep('review')} />;
  }
  return (
    <ReviewStep delivery={delivery} method={method} problem={problem} busy={busy} onEdit={setStep} onPlace={place} />
  );
}
