import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { AppText } from './AppText';

/** Five stars, filled to the nearest whole one. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const filled = Math.round(rating);
  return (
    <View accessible role="img" aria-label={t('common.stars', { rating: formats.rating(rating) })}>
      <Text aria-hidden className="text-ink" style={{ fontSize: size, letterSpacing: 1 }}>
        {'★'.repeat(filled) + '☆'.repeat(5 - filled)}
      </Text>
    </View>
  );
}

/** "★ 4.5 (12)", or that there is no rating yet. */
export const RatingLine = memo(function RatingLine({
  rating,
  count,
}: {
  rating: number | null;
  count?: number;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (rating === null) {
    return (
      <AppText variant="caption" tone="quiet">
        {t('common.noRating')}
      </AppText>
    );
  }
  const counted = count === undefined ? '' : ` (${formats.count(count)})`;
  return (
    <AppText
      variant="captionStrong"
      accessibilityLabel={t('common.stars', { rating: formats.rating(rating) }) + counted}
      role="img"
    >
      {`★ ${formats.rating(rating)}${counted}`}
    </AppText>
  );
});
