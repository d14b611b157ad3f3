import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineFailure } from '@/api/failure';
import { CategoryGrid } from '@/components/home/CategoryGrid';
import { NewArrivals } from '@/components/home/NewArrivals';
import { RecentlyViewed } from '@/components/home/RecentlyViewed';
import { SearchEntry } from '@/components/home/SearchEntry';
import { TileBones } from '@/components/skeletons/TileBones';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { useProductSearch } from '@/hooks/useProductSearch';
import { searchAddress } from '@/lib/search-address';

const NEWEST = { sort: 'newest' } as const;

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
      <NewArrivals products={items} onSeeAll={() => router.navigate(searchAddress(NEWEST))} />
    </ScreenFrame>
  );
}
