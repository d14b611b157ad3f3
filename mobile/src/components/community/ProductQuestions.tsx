import type { ProductPage } from '@toptan/contract/catalogue';
import { questionForm } from '@toptan/contract/questions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answeredQuestionPages, askQuestion } from '@/api/endpoints/community';
import { AppText } from '@/components/ui/AppText';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useMember } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { QuestionText } from './QuestionText';
import { WritingSheet } from './WritingSheet';

const SHOWN = 2;

export function ProductQuestions({ product }: { product: ProductPage }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [asking, setAsking] = useState(false);
  const { firstPage, items, query } = usePagedQuery(answeredQuestionPages(product.id));

  async function ask(text: string): Promise<void> {
    await askQuestion(product.id, text);
    showToast(t('community.questionSent'));
  }

  return (
    <Section title={t('community.questions')}>
      {firstPage?.total === 0 && <AppText tone="quiet">{t('community.noAnswers')}</AppText>}
      {items.slice(0, SHOWN).map((question) => (
        <QuestionText key={question.id} question={question} />
      ))}
      {(firstPage ? firstPage.total > SHOWN : query.isError) && (
        <TextLink label={t('community.allQuestions')} onPress={() => router.push(`/product/${product.id}/questions`)} />
      )}
      <OnlineButton
        label={t('community.ask')}
        kind="outline"
        compact
        onPress={() => (member ? setAsking(true) : router.push('/sign-in'))}
      />
      {asking && (
        <WritingSheet
          title={t('community.ask')}
          label={t('community.yourQuestion')}
          hint={t('community.questionHint')}
          rule={questionForm.shape.text}
          send={ask}
          onClose={() => setAsking(false)}
        >
          <AppText variant="strong">{product.title}</AppText>
        </WritingSheet>
      )}
    </Section>
  );
}
