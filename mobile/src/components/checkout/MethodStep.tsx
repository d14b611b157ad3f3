import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchPaymentMethods } from '@/api/endpoints/checkout';
import { ActionButton } from '@/components/ui/ActionButton';
import { AmountRow } from '@/components/ui/AmountRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { usePricedCart } from '@/hooks/usePricedCart';
import { choose, useCheckout } from '@/stores/checkout';
import { StepFrame } from './StepFrame';

export function MethodStep({ onBack, onDone }: { onBack: () => void; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['payment-methods'], queryFn: fetchPaymentMethods, staleTime: 0 });
  const kept = useCheckout(({ choices }) => choices.method);
  const { total } = usePricedCart();
  const chosen = query.data?.find((method) => method === kept) ?? query.data?.[0];

  function keep(): void {
    choose({ method: chosen });
    onDone();
  }

  return (
    <StepFrame
      step="payment"
      onBack={onBack}
      footer={
        <>
          <AmountRow total label={t('cart.total')} amount={total} />
          <ActionButton label={t('checkout.continue')} disabled={!chosen} onPress={keep} />
        </>
      }
    >
      <Loaded query={query}>
        {(methods) =>
          methods.length === 0 ? (
            <Notice text={t('checkout.noMethods')} />
          ) : (
            <View role="radiogroup" aria-label={t('checkout.payment')}>
              {methods.map((method) => (
                <ChoiceRow
                  key={method}
                  role="radio"
                  title={t(`checkout.${method}`)}
                  detail={t(`checkout.${method}Detail`)}
                  checked={method === chosen}
                  onPress={() => choose({ method })}
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </StepFrame>
  );
}
