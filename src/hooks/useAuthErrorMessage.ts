import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';

const EXPLAINED_ERROR_CODES = [
  'invalid_credentials',
  'email_taken',
  'rate_limited',
  'network_error',
] as const;

/** Returns a function that turns the error of an account request into text for the user. */
export function useAuthErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = EXPLAINED_ERROR_CODES.find(
      (candidate) => error instanceof ApiError && error.code === candidate,
    );
    return t(`auth.errors.${code ?? 'unknown'}`);
  };
}
