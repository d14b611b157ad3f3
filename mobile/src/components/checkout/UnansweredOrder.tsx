import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export function UnansweredOrder(props: { error: unknown; busy: boolean; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame back title={t('checkout.title')}>
      <FailureNotice error={props.error} />
      <BlankSlate
        icon="refresh-cw"
        title={t('checkout.unanswered')}
        message={t('checkout.unansweredDetail')}
        action={{ label: t('common.retry'), busy: props.busy, onPress: props.onRetry }}
      />
    </ScreenFrame>
  );
}
