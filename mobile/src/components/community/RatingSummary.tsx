import type { ReviewSummary } from '@toptan/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { useFormats } from '@/hooks/useFormats';

/** The mean beside a bar for each number of stars. */
export function RatingSummary({ summary: { rating, count, byStars } }: { summary: ReviewSummary }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (rating === null) return null;
  const counted = (reviews: number): string =>
    t('community.reviewCount', { count: reviews, shown: formats.count(reviews) });
  return (
    <View className="flex-row items-center gap-6">
      <View>
        <AppText variant="display">{formats.rating(rating)}</AppText>
        <Stars rating={rating} />
        <AppText variant="small" tone="quiet">
          {counted(count)}
        </AppText>
      </View>
      <View className="flex-1 gap-1">
        {byStars.map((bar) => (
          <View
            key={bar.stars}
            accessible
            role="img"
            aria-label={`${t('community.starCount', { count: bar.stars })}: ${counted(bar.count)}`}
            className="flex-row items-center gap-2"
          >
            <AppText variant="captionStrong" className="min-w-2.5">
              {bar.stars}
            </AppText>
            <View className="h-1.5 flex-1 bg-hairline">
              <View className="h-1.5 bg-ink" style={{ width: `${(100 * bar.count) / count}%` }} />
            </View>
            <AppText variant="caption" tone="quiet" className="min-w-7 text-right">
              {formats.count(bar.count)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
