import {toNestErrors} from '@hookform/resolvers';
import {i18n, textForKey} from '@i18n';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

/** The schemas' own messages are English for the API's callers, so each issue is worded afresh. */
function issueText(issue: z.core.$ZodIssue): string {
  const keyed = /^\w+:[\w.]+$/.test(issue.message) && textForKey(issue.message);
  if (keyed) return keyed;
  if (issue.code === 'custom' && issue.params?.translated) return issue.message;
  if (issue.code === 'invalid_value') return i18n.t('field.choose');
  if (issue.code === 'invalid_format' && issue.format === 'date') return i18n.t('field.date');
  if (issue.input === '' || issue.input === undefined || issue.input === null)
    return i18n.t('field.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('field.email');
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? i18n.t('field.tooShort', {limit: issue.minimum})
      : i18n.t('field.tooSmall');
  }
  if (issue.code === 'too_big') {
    return i18n.t(issue.origin === 'string' ? 'field.tooLong' : 'field.tooBig', {
      limit: issue.maximum,
    });
  }
  return i18n.t('field.invalid');
}

/** A form checked by the schema that the server uses. `messages` replaces a field's wording. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  messages: Partial<Record<string, string>> = {},
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, {reportInput: true});
      if (result.success) return {values: result.data, errors: {}};
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const path = issue.path.join('.') || 'root';
        errors[path] ??= {type: issue.code, message: messages[path] ?? issueText(issue)};
      }
      return {values: {}, errors: toNestErrors(errors, options)};
    },
  });
}
