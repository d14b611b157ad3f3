import { toNestErrors } from '@hookform/resolvers';
import { useForm, type DefaultValues, type FieldError, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { wordIssue } from '@/lib/word-issue';

/**
 * A form checked by a schema, with errors in the app's language. `unreadable` gives, by a field's own name, the text
 * for a value of the wrong form.
 */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  unreadable: Record<string, string> = {},
): UseFormReturn<Typed, unknown, Checked> {
  return useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver(values, _context, options) {
      const result = schema.safeParse(values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const message = wordIssue(issue, unreadable[String(issue.path.at(-1))]);
        errors[issue.path.join('.') || 'root'] ??= { type: issue.code, message };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
