import type { ReactNode } from 'react';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';
import { FailureNotice } from './FailureNotice';
import { OnlineButton } from './OnlineButton';
import { PageSheet } from './PageSheet';

interface FormSheetProps {
  title: string;
  tall?: boolean;
  /** Closing then asks first. */
  unsaved: boolean;
  submitLabel: string;
  onSubmit: () => unknown;
  request: { isPending: boolean; error: unknown };
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form goes to the server, and whose text is not dropped without a question. */
export function FormSheet(props: FormSheetProps): ReactNode {
  const { unsaved, submitLabel, onSubmit, request, onClose, children, ...sheet } = props;
  const { mayDiscard, dialog } = useDiscardQuestion();
  async function close(): Promise<void> {
    if (!unsaved || (await mayDiscard())) onClose();
  }
  const footer = (
    <>
      <FailureNotice error={request.error} />
      <OnlineButton label={submitLabel} busy={request.isPending} onPress={onSubmit} />
    </>
  );
  return (
    <PageSheet {...sheet} onClose={() => void close()} footer={footer}>
      {children}
      {dialog}
    </PageSheet>
  );
}
