import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmQuestion } from '@/components/ui/ConfirmDialog';

interface Asking {
  question: ConfirmQuestion;
  resolve: (confirmed: boolean) => void;
}

/** Render `dialog` anywhere in the screen; `await confirm(...)` then tells what the user chose. */
export function useConfirm(): { confirm: (question: ConfirmQuestion) => Promise<boolean>; dialog: ReactNode } {
  const [asking, setAsking] = useState<Asking>();
  const confirm = useCallback(
    (question: ConfirmQuestion) => new Promise<boolean>((resolve) => setAsking({ question, resolve })),
    [],
  );
  const answer = (confirmed: boolean): void => {
    setAsking(undefined);
    asking?.resolve(confirmed);
  };
  return { confirm, dialog: asking && <ConfirmDialog {...asking.question} onAnswer={answer} /> };
}
