import type { Question } from '@toptan/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';

/** A question over its answer, if it has one. */
export function QuestionText({ question, className = '' }: { question: Question; className?: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className={`gap-2 ${className}`}>
      <AppText variant="strong">{question.text}</AppText>
      {question.answeredAt !== null && (
        <View className="gap-1 bg-wash p-3">
          <AppText variant="caption" tone="quiet">
            {`${t('community.sellersAnswer')} · ${formats.date(question.answeredAt)}`}
          </AppText>
          <AppText>{question.answer}</AppText>
        </View>
      )}
    </View>
  );
}
