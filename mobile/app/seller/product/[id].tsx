import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchOwnProduct } from '@/api/endpoints/seller-products';
import { ProductEditor } from '@/components/listing/ProductEditor';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { idFromRoute } from '@/lib/navigation';
import { privateKey } from '@/lib/query-keys';
import { NOT_SAVED } from '@/lib/server-data';

export default function OwnProductScreen(): ReactNode {
  const { t } = useTranslation();
  const id = idFromRoute(useLocalSearchParams().id);
  // Read afresh, once: a form filled from an old copy would save old prices over new ones.
  const query = useQuery({
    queryKey: privateKey('own-product', id),
    queryFn: ({ signal }) => fetchOwnProduct(id, signal),
    staleTime: Infinity,
    gcTime: 0,
    ...NOT_SAVED,
  });
  if (query.data) return <ProductEditor key={id} product={query.data} />;
  return (
    <ScreenFrame back label={t('listing.products')} title={t('listing.edit')}>
      <Loaded query={query}>{() => null}</Loaded>
    </ScreenFrame>
  );
}
