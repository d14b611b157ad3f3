import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refusalIn } from '@/api/failure';
import { StoreTerms } from '@/components/catalogue/StoreTerms';
import { ProductBrowser } from '@/components/search/ProductBrowser';
import { FailureSlate } from '@/components/ui/FailureSlate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useStoreFront } from '@/hooks/useStoreFront';
import { idFromRoute } from '@/lib/navigation';

export default function StoreRoute(): ReactNode {
  const { t } = useTranslation();
  const storeId = idFromRoute(useLocalSearchParams().id);
  const { data: store, error, refetch } = useStoreFront(storeId);
  const terms = store && (
    <View className="mb-3 bg-wash p-3">
      <StoreTerms store={store} />
    </View>
  );
  return (
    <ScreenFrame back verbatim scroll={false} label={t('catalogue.store')} title={store?.name ?? '…'}>
      {refusalIn(error, 'NOT_FOUND') ? (
        <FailureSlate error={error} onRetry={refetch} />
      ) : (
        <ProductBrowser scope={{ storeId }} introduction={terms} />
      )}
    </ScreenFrame>
  );
}
