import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { ApiErrorCode } from '@/api/ApiError';
import { hasCode, useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';

interface AuthSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last request failed; cleared by the next submission. */
  requestError: string | undefined;
}

/**
 * Validates `form` and passes its values to `sendRequest`. A failure keeps what was typed. An error
 * with `fieldError.code` is shown under `fieldError.name` instead of as `requestError`.
 */
export function useAuthSubmit<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  sendRequest: (values: TOutput) => Promise<unknown>,
  fieldError?: { code: ApiErrorCode; name: FieldPath<TValues> },
): AuthSubmit {
  const getErrorMessage = useAuthErrorMessage();
  const { isSubmitting, errors } = form.formState;
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendRequest(values);
    } catch (error) {
      const name = fieldError && hasCode(error, fieldError.code) ? fieldError.name : 'root';
      form.setError(name, { message: getErrorMessage(error) });
    }
  });
  return {
    submit: () => {
      if (!isSubmitting) void submitForm();
    },
    isSubmitting,
    requestError: errors.root?.message,
  };
}
