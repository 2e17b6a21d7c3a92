import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { createDocumentFormatter } from '@/documents/documentFormatter';
import { formatPaymentList } from '@/documents/paymentList';
import { deletePaymentList, readPaymentLists, type PaymentList } from '@/session/paymentLists';

import { useLocalization } from './useLocalization';

const QUERY_KEY = ['paymentLists'];

export function usePaymentLists(): PaymentList[] {
  const { keyValueStorage } = usePlatform();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPaymentLists(keyValueStorage),
    gcTime: 0,
  });
  return data ?? [];
}

export function useSharePaymentList(): UseMutationResult<void, Error, PaymentList> {
  const { sharing } = usePlatform();
  const localization = useLocalization();
  return useMutation({
    mutationFn: (list) =>
      sharing.shareText(formatPaymentList(list, createDocumentFormatter(list.shop, localization))),
  });
}

export function useDeletePaymentList(): UseMutationResult<void, Error, PaymentList> {
  const { keyValueStorage } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ deviceId }) => deletePaymentList(keyValueStorage, deviceId),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
