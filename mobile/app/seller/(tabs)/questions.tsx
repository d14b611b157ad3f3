import { answerForm, type SellerQuestion } from '@toptan/contract/questions';
import { MINUTE } from '@toptan/contract/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answeredQuestionsKey, answerQuestion, sellerQuestionPages } from '@/api/endpoints/community';
import { SellerQuestionRow } from '@/components/community/SellerQuestionRow';
import { WritingSheet } from '@/components/community/WritingSheet';
import { AppText } from '@/components/ui/AppText';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { reload } from '@/lib/reload';
import { useMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function SellerQuestionsRoute(): ReactNode {
  const { t } = useTranslation();
  const enabled = useMember()?.role === 'seller';
  const list = usePagedQuery({ ...sellerQuestionPages, enabled, staleTime: 0, refetchInterval: MINUTE });
  const [chosen, choose] = useState<SellerQuestion>();
  const waiting = list.firstPage?.unanswered ?? 0;

  async function publish({ id, productId }: SellerQuestion, answer: string): Promise<void> {
    await answerQuestion(id, answer);
    reload(answeredQuestionsKey(productId));
    await list.query.refetch();
    showToast(t('community.answerSent'));
  }

  return (
    <ScreenFrame label={t('selling.mode')} title={t('community.questions')} scroll={false}>
      <PagedList
        list={list}
        header={waiting > 0 && <Notice text={t('community.waiting', { count: waiting })} className="mt-4" />}
        renderItem={({ item }) => <SellerQuestionRow question={item} onAnswer={() => choose(item)} />}
        empty={
          <BlankSlate
            icon="message-circle"
            title={t('community.noQuestions')}
            message={t('community.noQuestionsHint')}
          />
        }
      />
      {chosen && (
        <WritingSheet
          title={t('community.answer')}
          label={t('community.yourAnswer')}
          hint={t('community.answerHint')}
          rule={answerForm.shape.answer}
          initialText={chosen.answer ?? ''}
          send={(answer) => publish(chosen, answer)}
          onClose={() => choose(undefined)}
        >
          <AppText variant="strong">{chosen.text}</AppText>
        </WritingSheet>
      )}
    </ScreenFrame>
  );
}
