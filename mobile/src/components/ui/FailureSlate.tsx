import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineFailure, refusalIn } from '@/api/failure';
import { goBack } from '@/lib/navigation';
import { wordFailure } from '@/lib/word-failure';
import { BlankSlate } from './BlankSlate';

/** Stands in for content that could not be loaded. */
export function FailureSlate({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  if (isOfflineFailure(error)) {
    return (
      <BlankSlate icon="wifi-off" title={t('common.needsConnection')} message={t('common.notSaved')} action={retry} />
    );
  }
  if (refusalIn(error, 'NOT_FOUND')) {
    const back = { label: t('common.back'), onPress: goBack };
    return <BlankSlate icon="slash" title={t('common.notFoundTitle')} message={wordFailure(error)} action={back} />;
  }
  return (
    <BlankSlate icon="alert-triangle" title={t('common.failedTitle')} message={wordFailure(error)} action={retry} />
  );
}
