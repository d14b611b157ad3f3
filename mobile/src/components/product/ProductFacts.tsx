import { estimateShipDay } from '@toptan/contract/calendar';
import type { ProductPage } from '@toptan/contract/catalogue';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoreTerms } from '@/components/catalogue/StoreTerms';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { LinkArea } from '@/components/ui/LinkArea';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { useIsOnline } from '@/hooks/useIsOnline';

/** When it ships, who sells it, and what the seller says of it. */
export function ProductFacts({ product, inStock }: { product: ProductPage; inStock?: boolean }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { store, description, barcode } = product;
  const [openedAt] = useState(Date.now);
  // A saved page may be days old, and its date long past.
  const shipDay = useIsOnline() ? product.estShipDate : estimateShipDay(openedAt, product.dispatchDays);
  return (
    <>
      <View className="border border-hairline">
        {inStock && (
          <View className="flex-row items-center gap-3 border-b border-hairline p-3.5">
            <Glyph name="truck" />
            <View className="flex-1">
              <AppText variant="small" tone="quiet">
                {t('catalogue.shipDate')}
              </AppText>
              <AppText variant="strong">{formats.day(shipDay)}</AppText>
            </View>
          </View>
        )}
        <LinkArea
          href={`/store/${store.id}`}
          onPress={() => router.push(`/store/${store.id}`)}
          className="flex-row items-center gap-3 p-3.5 active:bg-wash"
        >
          <Glyph name="shopping-bag" />
          <View className="flex-1 gap-0.5">
            <AppText variant="strong">{store.name}</AppText>
            <StoreTerms store={store} />
          </View>
          <Glyph name="chevron-right" size={18} tone="quiet" />
        </LinkArea>
      </View>
      {!!(description || barcode) && (
        <Section title={t('catalogue.description')}>
          {!!description && <AppText selectable>{description}</AppText>}
          {!!barcode && (
            <AppText variant="small" tone="quiet" selectable>
              {t('catalogue.barcode', { barcode })}
            </AppText>
          )}
        </Section>
      )}
    </>
  );
}
