import { useTranslation } from 'react-i18next';

import { getDenialText } from '@/components/access/denial';
import { AccessDeniedError, RowNotFoundError } from '@/db/errors';

import { useMember } from './useShop';

/** Words the errors that only one feature throws, and returns undefined for any other. */
type GetFeatureMessage = (error: unknown) => string | undefined;

/** Returns a function that tells the member why a local mutation failed. */
export function useGetMutationErrorMessage(
  getFeatureMessage?: GetFeatureMessage,
): (error: unknown) => string {
  const { t } = useTranslation();
  const member = useMember();
  return (error) => {
    const featureMessage = getFeatureMessage?.(error);
    if (featureMessage) return featureMessage;
    if (error instanceof AccessDeniedError) return getDenialText(error, member).message;
    if (error instanceof RowNotFoundError) return t('common.deleted.message');
    return t('common.saveFailed');
  };
}

/** The message for a mutation's `error`; undefined without one. */
export function useMutationErrorMessage(
  error: Error | null,
  getFeatureMessage?: GetFeatureMessage,
): string | undefined {
  const getMessage = useGetMutationErrorMessage(getFeatureMessage);
  return error ? getMessage(error) : undefined;
}
