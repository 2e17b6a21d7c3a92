import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';

interface AuthSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last request failed; cleared by the next submission. */
  requestError: string | undefined;
}

/** Validates `form` and passes its values to `sendRequest`. A failure keeps what was typed. */
export function useAuthSubmit<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  sendRequest: (values: TOutput) => Promise<unknown>,
): AuthSubmit {
  const getErrorMessage = useAuthErrorMessage();
  const { isSubmitting, errors } = form.formState;
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendRequest(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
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
