import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ProductTile } from '@/components/catalogue/ProductTile';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { useFontScale } from '@/hooks/useFontScale';
import { forgetProducts, useBrowsingHistory } from '@/stores/history';

const TILE_PADDING = 24;
const TILE_TEXT = 128;

/** A row of tiles that scrolls sideways, from edge to edge of the screen. */
export function RecentlyViewed(): ReactNode {
  const { t } = useTranslation();
  const products = useBrowsingHistory((history) => history.products);
  const scale = Math.max(1, useFontScale());
  if (products.length === 0) return null;
  return (
    <Section
      title={t('catalogue.recentlyViewed')}
      aside={<TextLink label={t('catalogue.clear')} onPress={forgetProducts} className="-my-3" />}
      className="pt-2"
    >
      <View className="-mx-4">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-3 px-4">
            {products.map((product) => (
              <View key={product.id} style={{ width: TILE_PADDING + TILE_TEXT * scale }}>
                <ProductTile product={product} wide={scale > 1} />
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Section>
  );
}
