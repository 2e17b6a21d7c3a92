import { useTranslation } from 'react-i18next';

import { hasCode } from '@/api/ApiError';

export { hasCode };

const EXPLAINED_ERROR_CODES = [
  'invalid_credentials',
  'email_taken',
  'email_unverified',
  'incorrect_password',
  'invalid_reset_code',
  'invalid_invite_code',
  'last_owner',
  'not_found',
  'plan_expired',
  'plan_limit',
  'role_forbidden',
  'rate_limited',
  'network_error',
] as const;

/** Returns a function that turns the error of an account request into text for the user. */
export function useAuthErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = EXPLAINED_ERROR_CODES.find((candidate) => hasCode(error, candidate));
    return t(`auth.errors.${code ?? 'unknown'}`);
  };
}
