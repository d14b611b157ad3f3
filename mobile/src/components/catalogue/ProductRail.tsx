import type { ProductSummary } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { ProductTile } from './ProductTile';

interface ProductRailProps {
  title: string;
  action: { label: string; onPress: () => void };
  products: ProductSummary[];
}

/** A titled row of tiles that scrolls sideways, from edge to edge of the screen. */
export function ProductRail({ title, action, products }: ProductRailProps): ReactNode {
  if (products.length === 0) return null;
  return (
    <Section title={title} aside={<TextLink {...action} className="-my-3" />} className="pt-2">
      <View className="-mx-4">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-3 px-4">
            {products.map((product) => (
              <View key={product.id} className="w-[152px]">
                <ProductTile product={product} />
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Section>
  );
}
