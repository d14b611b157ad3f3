import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAndroidBack } from '@/hooks/useAndroidBack';

const STEPS = ['delivery', 'payment', 'review'] as const;
export type Step = (typeof STEPS)[number];

interface StepFrameProps {
  step: Step;
  /** Without it, Back leaves Checkout. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({ step, onBack, ...frame }: StepFrameProps): ReactNode {
  const { t } = useTranslation();
  useAndroidBack(onBack);
  const label = t('checkout.step', { step: STEPS.indexOf(step) + 1 });
  return <ScreenFrame back={onBack ?? true} label={label} title={t(`checkout.${step}`)} {...frame} />;
}
