import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '@/components/providers/PlatformProvider';
import {
  recordBankPayouts,
  setBankAccount,
  voidBankPayouts,
  type BankPayoutsInput,
} from '@/db/mutations/bankPayouts';
import { BALANCE_TABLES } from '@/db/queries/balances';
import {
  listBankCandidates,
  listBatchPayouts,
  type BankCandidate,
  type BatchPayout,
} from '@/db/queries/bankPayouts';
import { PAYOUT_TABLES } from '@/db/queries/payouts';
import { consignors } from '@/db/schema';
import { renderSepaFile, type SepaFilePayout } from '@/documents/sepaFile';
import type { PlainDate } from '@/domain/period';

import { useLocalization } from './useLocalization';
import { useLocalMutation, type LocalMutationResult } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

export function useBankCandidates(periodTo: PlainDate): UseQueryResult<BankCandidate[]> {
  return useLocalQuery({
    key: ['bankCandidates', periodTo],
    tables: [...BALANCE_TABLES, consignors],
    query: (db) => listBankCandidates(db, periodTo),
  });
}

export function useBatchPayouts(batchId: string): UseQueryResult<BatchPayout[]> {
  return useLocalQuery({
    key: ['batchPayouts', batchId],
    tables: PAYOUT_TABLES,
    query: (db) => listBatchPayouts(db, batchId),
  });
}

export function useRecordBankPayouts(): UseMutationResult<void, Error, BankPayoutsInput> {
  const localization = useLocalization();
  return useLocalMutation((context, input) =>
    recordBankPayouts(context, { ...input, localization }),
  );
}

export function useVoidBankPayouts(): LocalMutationResult<typeof voidBankPayouts> {
  return useLocalMutation(voidBankPayouts);
}

export function useSetBankAccount(): LocalMutationResult<typeof setBankAccount> {
  return useLocalMutation(setBankAccount);
}

export function useShareSepaFile(): UseMutationResult<void, Error, SepaFilePayout[]> {
  const { files, sharing } = usePlatform();
  return useMutation({
    async mutationFn(payouts: SepaFilePayout[]) {
      const uri = await files.writeTemporaryText([renderSepaFile(payouts)]);
      const [payout] = payouts;
      const fileName = `SEPA-${payout?.businessDate}-${payout?.batchId?.slice(-8)}.xml`;
      await sharing.shareFile({ uri, fileName, mimeType: 'application/xml' });
    },
  });
}
