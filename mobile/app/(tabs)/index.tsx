import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isOfflineFailure } from '@/api/failure';
import { CategoryGrid } from '@/components/catalogue/CategoryGrid';
import { ProductRail } from '@/components/catalogue/ProductRail';
import { ScanButton } from '@/components/search/ScanButton';
import { TileBones } from '@/components/skeletons/TileBones';
import { AppText } from '@/components/ui/AppText';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { useProductSearch } from '@/hooks/useProductSearch';
import { searchAddress } from '@/lib/search-address';
import { forgetProducts, useBrowsingHistory } from '@/stores/history';
import { openSearchToType } from '@/stores/search-focus';

const NEWEST = { sort: 'newest' } as const;
const NEWEST_SHOWN = 8;

function SearchEntry(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={openSearchToType}
        className="min-h-12 flex-1 flex-row items-center gap-3 rounded-lg border border-hairline bg-wash px-3.5 active:opacity-60"
      >
        <Glyph name="search" size={18} tone="quiet" />
        <AppText tone="quiet">{t('search.field')}</AppText>
      </Pressable>
      <ScanButton />
    </View>
  );
}

function RecentlyViewed(): ReactNode {
  const { t } = useTranslation();
  const products = useBrowsingHistory((history) => history.products);
  return (
    <ProductRail
      title={t('catalogue.recentlyViewed')}
      action={{ label: t('catalogue.clear'), onPress: forgetProducts }}
      products={products}
    />
  );
}

export default function HomeTab(): ReactNode {
  const { t } = useTranslation();
  const { query, items, firstPage } = useProductSearch(NEWEST);
  return (
    <ScreenFrame
      wide
      verbatim
      label={t('catalogue.tagline')}
      title="TOPTAN"
      aside={
        <GlyphButton
          icon="heart"
          fill="wash"
          label={t('catalogue.favourites')}
          onPress={() => router.push('/favourites')}
        />
      }
      toolbar={<SearchEntry />}
      onRefresh={query.refetch}
    >
      {!isOfflineFailure(query.error) && <FailureNotice error={query.error} onRetry={query.refetch} />}
      <Section title={t('catalogue.categories')}>
        <CategoryGrid counts={firstPage?.facets.categories} />
      </Section>
      <RecentlyViewed />
      {query.isPending && <TileBones rows={1} />}
      <ProductRail
        title={t('catalogue.newest')}
        action={{ label: t('catalogue.seeAll'), onPress: () => router.navigate(searchAddress(NEWEST)) }}
        products={items.slice(0, NEWEST_SHOWN)}
      />
    </ScreenFrame>
  );
}
