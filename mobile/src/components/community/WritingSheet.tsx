import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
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

/** A sheet with one text to send. It closes once the server has the text. */
export function WritingSheet(props: WritingSheetProps): ReactNode {
  const { title, label, hint, rule, initialText = '', send, onClose, children } = props;
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ text: rule }), { text: initialText });
  const sending = useMutation({ mutationFn: send, onSuccess: onClose });
  const submit = form.handleSubmit(({ text }) => sending.mutate(text));

  return (
    <FormSheet
      title={title}
      unsaved={form.formState.isDirty}
      submitLabel={t('community.send')}
      onSubmit={submit}
      request={sending}
      onClose={onClose}
    >
      {children}
      <FormField control={form.control} name="text" label={label} hint={hint} multiline autoFocus />
    </FormSheet>
  );
}
