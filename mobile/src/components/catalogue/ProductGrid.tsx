import type { ProductSummary } from '@toptan/contract/search';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { TileBones } from '@/components/skeletons/TileBones';
import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import { GRID_GAP } from '@/constants/theme';
import { useGridColumns } from '@/hooks/useGridColumns';
import { ProductTile } from './ProductTile';

interface ProductGridProps extends Pick<
  PagedListProps<ProductSummary>,
  'ref' | 'list' | 'empty' | 'header' | 'end' | 'onScroll'
> {
  /** Over each tile's top right corner, such as a remove button. */
  renderCorner?: (product: ProductSummary) => ReactNode;
}

const CELL = { flexGrow: 1, paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP };

export function ProductGrid({ renderCorner, header = <View className="h-4" />, ...list }: ProductGridProps): ReactNode {
  const columns = useGridColumns();
  const renderItem = useCallback(
    ({ item }: { item: ProductSummary }) => (
      <View style={CELL}>
        <ProductTile product={item} wide={columns === 1} />
        {renderCorner && <View className="absolute right-3 top-1.5">{renderCorner(item)}</View>}
      </View>
    ),
    [renderCorner, columns],
  );
  return (
    <PagedList
      {...list}
      header={header}
      numColumns={columns}
      renderItem={renderItem}
      itemInset={GRID_GAP / 2}
      skeleton={<TileBones />}
      nextPageSkeleton={<TileBones rows={1} />}
    />
  );
}
