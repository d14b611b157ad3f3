import type { StoreFront } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RatingLine } from '@/components/ui/Stars';
import { useFormats } from '@/hooks/useFormats';

/** A store's rating, and what its shipping costs. */
export function StoreTerms({ store }: { store: StoreFront }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { freeShippingThreshold, shippingFee } = store;
  return (
    <View className="items-start gap-1">
      <RatingLine rating={store.rating} count={store.ratingCount} />
      <AppText variant="small" tone="quiet">
        {freeShippingThreshold > 0 && shippingFee > 0
          ? t('catalogue.freeShippingFrom', { threshold: lira(freeShippingThreshold), fee: lira(shippingFee) })
          : t('catalogue.freeShipping')}
      </AppText>
    </View>
  );
}
