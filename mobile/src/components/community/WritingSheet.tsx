import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PageSheet } from '@/components/ui/PageSheet';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface WritingSheetProps {
  title: string;
  label: string;
  hint: string;
  rule: z.ZodString;
  initialText?: string;
  send: (text: string) => Promise<unknown>;
  onClose: () => void;
  /** What is being written about. */
  children: ReactNode;
}

/** A sheet with one text to send. It closes once the server has the text, and asks before dropping it. */
export function WritingSheet(props: WritingSheetProps): ReactNode {
  const { title, label, hint, rule, initialText = '', send, onClose, children } = props;
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ text: rule }), { text: initialText });
  const { isDirty } = form.formState;
  const { mayDiscard, dialog } = useDiscardQuestion();
  const sending = useMutation({ mutationFn: send, onSuccess: onClose });
  const submit = form.handleSubmit(({ text }) => sending.mutate(text));

  async function close(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onClose();
  }

  return (
    <PageSheet
      title={title}
      onClose={() => void close()}
      footer={<OnlineButton label={t('community.send')} busy={sending.isPending} onPress={submit} />}
    >
      {children}
      <FormField control={form.control} name="text" label={label} hint={hint} multiline autoFocus />
      <FailureNotice error={sending.error} />
      {dialog}
    </PageSheet>
  );
}
