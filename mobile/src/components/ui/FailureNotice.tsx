import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalIn } from '@/api/failure';
import { wordFailure } from '@/lib/word-failure';
import { Notice } from './Notice';

interface FailureNoticeProps {
  /** Nothing is drawn without one. */
  error: unknown;
  /** Offered unless the server refused, where the same request would be refused again. */
  onRetry?: () => unknown;
  className?: string;
}

export function FailureNotice({ error, onRetry, className }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && !refusalIn(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice kind="error" text={wordFailure(error)} action={action} className={className} />;
}
