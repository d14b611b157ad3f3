import type { ProductSummary } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductTile } from '@/components/catalogue/ProductTile';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { useGridColumns } from '@/hooks/useGridColumns';

const ROWS = 3;
const CELL_WIDTHS = ['w-full', 'w-1/2', 'w-[33.3%]', 'w-1/4'];

export function NewArrivals({ products, onSeeAll }: { products: ProductSummary[]; onSeeAll: () => void }): ReactNode {
  const { t } = useTranslation();
  const columns = useGridColumns();
  if (products.length === 0) return null;
  return (
    <Section
      title={t('catalogue.newest')}
      aside={<TextLink label={t('catalogue.seeAll')} onPress={onSeeAll} className="-my-3" />}
      className="pt-2"
    >
      <View className="-m-1.5 flex-row flex-wrap">
        {products.slice(0, ROWS * columns).map((product) => (
          <View key={product.id} className={`p-1.5 ${CELL_WIDTHS[columns - 1]}`}>
            <ProductTile product={product} wide={columns === 1} />
          </View>
        ))}
      </View>
    </Section>
  );
}
