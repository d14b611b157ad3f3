import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';

const LOW_STOCK = 5;

export function StockLine({ stock, inverted }: { stock: number; inverted?: boolean }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const low = stock <= LOW_STOCK;
  return (
    <AppText variant={low ? 'captionStrong' : 'caption'} tone={inverted ? 'paper' : low ? 'alert' : 'quiet'}>
      {stock === 0
        ? t('catalogue.soldOut')
        : t(low ? 'catalogue.fewLeft' : 'catalogue.stock', { stock: formats.count(stock) })}
    </AppText>
  );
}
