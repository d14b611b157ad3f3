import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { CardPage, type CardPageProps } from './CardPage';

export function CardStep(page: CardPageProps): ReactNode {
  const { t } = useTranslation();
  const close = (): void => page.onEnd(false);
  useAndroidBack(close);
  return (
    <ScreenFrame
      title={t('checkout.payment')}
      aside={<GlyphButton icon="x" fill="wash" label={t('common.close')} onPress={close} />}
      scroll={false}
    >
      <CardPage {...page} />
    </ScreenFrame>
  );
}
