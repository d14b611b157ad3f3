import type { ProductPage } from '@toptan/contract/catalogue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewPages } from '@/api/endpoints/community';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { RatingSummary } from './RatingSummary';
import { ReviewRow } from './ReviewRow';

const SHOWN = 2;

function LatestReviews({ productId }: { productId: number }): ReactNode {
  const { t } = useTranslation();
  const { firstPage, items } = usePagedQuery(reviewPages(productId));
  return (
    <>
      {firstPage && <RatingSummary summary={firstPage.summary} />}
      {items.slice(0, SHOWN).map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      <TextLink label={t('community.allReviews')} onPress={() => router.push(`/product/${productId}/reviews`)} />
    </>
  );
}

export function ProductReviews({ product }: { product: ProductPage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('community.reviews')}>
      {product.ratingCount > 0 ? (
        <LatestReviews productId={product.id} />
      ) : (
        <AppText tone="quiet">{t('community.noReviews')}</AppText>
      )}
    </Section>
  );
}
