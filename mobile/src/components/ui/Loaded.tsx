import type { ReactNode } from 'react';
import { isOfflineFailure, refusalIn } from '@/api/failure';
import { RowBones } from '@/components/skeletons/RowBones';
import { FailureNotice } from './FailureNotice';
import { FailureSlate } from './FailureSlate';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's states. Data seen before stays on screen when a refresh fails, unless the server says it is gone. */
export function Loaded<Data>({ query, skeleton = <RowBones />, children }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  const retry = (): unknown => query.refetch();
  if (data === undefined || refusalIn(error, 'NOT_FOUND')) {
    return error ? <FailureSlate error={error} onRetry={retry} /> : skeleton;
  }
  return (
    <>
      {!isOfflineFailure(error) && <FailureNotice error={error} onRetry={retry} />}
      {children(data)}
    </>
  );
}
