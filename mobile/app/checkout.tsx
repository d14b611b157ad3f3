import { useMutation } from '@tanstack/react-query';
import type { OrderRequest } from '@toptan/contract/ordering';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPage } from '@/components/checkout/CardPage';
import { DeliveryStep } from '@/components/checkout/DeliveryStep';
import { MethodStep } from '@/components/checkout/MethodStep';
import { PaymentCheck, type Unpaid } from '@/components/checkout/PaymentCheck';
import { ReviewStep } from '@/components/checkout/ReviewStep';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useCartCount } from '@/hooks/useCartCount';
import { useFormats } from '@/hooks/useFormats';
import { placeOrder } from '@/lib/place-order';
import { wordOrderFailure } from '@/lib/word-order-failure';
import { noteCardReturn, useCheckout } from '@/stores/checkout';

export default function CheckoutRoute(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { delivery, method, attempt, card } = useCheckout();
  const empty = useCartCount() === 0;
  const [step, setStep] = useState<'delivery' | 'method' | 'review'>(attempt || card ? 'review' : 'delivery');
  const [unpaid, setUnpaid] = useState<Unpaid>();
  const placing = useMutation({
    mutationFn: (request: OrderRequest) => placeOrder(request, formats.language),
    onMutate: () => setUnpaid(undefined),
  });
  const { data: session, error, isPending: busy } = placing;

  function endCardPage(returned: boolean): void {
    if (returned) noteCardReturn();
    placing.reset();
  }

  if (session) {
    const close = <GlyphButton icon="x" fill="wash" label={t('common.close')} onPress={() => endCardPage(false)} />;
    return (
      <ScreenFrame title={t('checkout.payment')} aside={close} scroll={false}>
        <CardPage session={session} onEnd={endCardPage} />
      </ScreenFrame>
    );
  }
  if (card && !busy) return <PaymentCheck card={card} onUnpaid={setUnpaid} />;
  if (attempt && (!busy || empty)) {
    const retry = { label: t('common.retry'), busy, onPress: () => placing.mutate(attempt.request) };
    return (
      <ScreenFrame back title={t('checkout.title')}>
        <FailureNotice error={error} />
        <BlankSlate
          icon="refresh-cw"
          title={t('checkout.unanswered')}
          message={t('checkout.unansweredDetail')}
          action={retry}
        />
      </ScreenFrame>
    );
  }
  if (empty) {
    return (
      <ScreenFrame back title={t('checkout.title')}>
        <BlankSlate
          icon="shopping-bag"
          title={t('cart.empty')}
          action={{ label: t('cart.browse'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenFrame>
    );
  }
  if (step === 'delivery' || !delivery) return <DeliveryStep onDone={() => setStep('method')} />;
  if (step === 'method' || !method)
    return <MethodStep onBack={() => setStep('delivery')} onDone={() => setStep('review')} />;

  const problem = error ? wordOrderFailure(error, formats) : unpaid && t(`checkout.unpaid.${unpaid}`);
  return (
    <ReviewStep
      delivery={delivery}
      method={method}
      problem={problem}
      busy={busy}
      onEdit={setStep}
      onPlace={placing.mutate}
    />
  );
}
