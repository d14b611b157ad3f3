import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reviewPages } from '@/api/endpoints/community';
import { RatingSummary } from '@/components/community/RatingSummary';
import { ReviewRow } from '@/components/community/ReviewRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { idFromRoute } from '@/lib/navigation';

export default function ReviewsRoute(): ReactNode {
  const { t } = useTranslation();
  const list = usePagedQuery(reviewPages(idFromRoute(useLocalSearchParams().id)));
  return (
    <ScreenFrame title={t('community.reviews')} back scroll={false}>
      <PagedList
        list={list}
        header={<View className="py-4">{list.firstPage && <RatingSummary summary={list.firstPage.summary} />}</View>}
        renderItem={({ item }) => <ReviewRow review={item} className="pb-3" />}
        empty={<BlankSlate icon="star" title={t('community.noReviews')} message={t('community.noReviewsHint')} />}
      />
    </ScreenFrame>
  );
}
