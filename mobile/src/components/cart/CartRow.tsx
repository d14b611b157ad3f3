import { lineTotal } from '@toptan/contract/pricing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { RowText } from '@/components/ui/RowText';
import { useFormats } from '@/hooks/useFormats';
import type { OfferedLine } from '@/hooks/usePricedCart';
import { lineOf, putLine } from '@/stores/cart';
import { QuantityStepper } from './QuantityStepper';
import { RemoveLine } from './RemoveLine';

export function CartRow({ line }: { line: OfferedLine }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { qty, ...offer } = line;
  const { title, stock } = offer;
  return (
    <View className="gap-2 border-b border-hairline pb-3">
      <View className="flex-row items-start">
        <Pressable
          role="link"
          onPress={() => router.push(`/product/${offer.productId}?variant=${offer.variantId}`)}
          className="flex-1 flex-row items-start gap-3 active:opacity-60"
        >
          <ProductPicture photo={offer.photo} categoryId={offer.categoryId} className="w-16" />
          <RowText title={title} detail={[offer.optionLabel, lira(offer.price)].filter(Boolean).join(' · ')} strong />
        </Pressable>
        <RemoveLine line={lineOf(offer, qty)} />
      </View>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <QuantityStepper title={title} qty={qty} stock={stock} onChange={(next) => putLine(lineOf(offer, next))} />
        <AppText variant="price" className="ml-auto py-3">
          {lira(lineTotal(line))}
        </AppText>
      </View>
      {qty > stock && (
        <AppText variant="smallStrong" tone="alert" role="alert">
          {stock === 0 ? t('catalogue.soldOut') : t('cart.onlyLeft', { stock })}
        </AppText>
      )}
    </View>
  );
}
