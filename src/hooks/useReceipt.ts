import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getReceipt, type Receipt } from '@/db/queries/receipt';
import { locations, members, saleLines, sales } from '@/db/schema';
import { renderReceipt } from '@/documents/receipt';

import type { DocumentSource } from './useDocumentActions';
import { useFormatters } from './useFormatters';
import { useLocalQuery } from './useLocalQuery';
import { useShop } from './useShop';

export function useReceipt(saleId: string): UseQueryResult<Receipt | null> {
  return useLocalQuery({
    key: ['receipt', saleId],
    tables: [sales, saleLines, locations, members],
    query: (db) => getReceipt(db, saleId),
  });
}

export function useReceiptDocument(receipt: Receipt): DocumentSource {
  const { t } = useTranslation();
  const shop = useShop();
  const formatters = useFormatters();
  return {
    name: t('checkout.receipt.title', { number: receipt.sale.number }),
    render: () => renderReceipt(receipt, shop, formatters),
  };
}
