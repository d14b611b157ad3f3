import type { SellerQuestion } from '@toptan/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { RowText } from '@/components/ui/RowText';
import { useFormats } from '@/hooks/useFormats';
import { QuestionText } from './QuestionText';

export function SellerQuestionRow(props: { question: SellerQuestion; onAnswer: () => void }): ReactNode {
  const { question, onAnswer } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const waiting = question.answer === null;
  return (
    <View className="gap-3 border-b border-hairline py-4">
      <View className="flex-row items-center gap-3">
        <ProductPicture photo={question.photo} categoryId={question.categoryId} className="w-11" />
        <RowText title={question.productTitle} detail={formats.dateTime(question.createdAt)} strong={false} />
      </View>
      <QuestionText question={question} />
      <OnlineButton
        label={t(waiting ? 'community.answer' : 'community.editAnswer')}
        kind={waiting ? 'primary' : 'outline'}
        compact
        onPress={onAnswer}
        className="self-start"
      />
    </View>
  );
}
