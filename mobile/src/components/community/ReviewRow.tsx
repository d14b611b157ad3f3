import type { Review } from '@toptan/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { useFormats } from '@/hooks/useFormats';

export function ReviewRow({ review, className = '' }: { review: Review; className?: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className={`gap-1 border-t border-hairline pt-3 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Stars rating={review.stars} />
        <AppText variant="smallStrong" className="flex-1">
          {review.author ?? t('community.formerMember')}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {formats.date(review.createdAt)}
        </AppText>
      </View>
      {!!review.text && <AppText>{review.text}</AppText>}
    </View>
  );
}
