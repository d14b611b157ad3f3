import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answeredQuestionPages } from '@/api/endpoints/community';
import { QuestionText } from '@/components/community/QuestionText';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { idFromRoute } from '@/lib/navigation';

export default function QuestionsRoute(): ReactNode {
  const { t } = useTranslation();
  const list = usePagedQuery(answeredQuestionPages(idFromRoute(useLocalSearchParams().id)));
  return (
    <ScreenFrame title={t('community.questions')} back scroll={false}>
      <PagedList
        list={list}
        renderItem={({ item }) => <QuestionText question={item} className="pt-5" />}
        empty={<BlankSlate icon="message-circle" title={t('community.noAnswers')} />}
      />
    </ScreenFrame>
  );
}
