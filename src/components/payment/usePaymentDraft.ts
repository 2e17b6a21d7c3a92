import { useState } from 'react';

import type { Payment, RemainderMethod } from '@/domain/payment';
import { useFormatters } from '@/hooks/useFormatters';

export interface PaymentDraft {
  method: Payment['method'];
  /** Keypad text. Empty means the exact amount. */
  receivedText: string;
  cardPaymentRef: string;
  remainderMethod: RemainderMethod;
  /** The part of a split payment that `partText` holds; the other part is the difference. */
  typedPart: 'cash' | 'remainder';
  partText: string;
}

export interface PaymentForm {
  draft: PaymentDraft;
  updateDraft: (fields: Partial<PaymentDraft>) => void;
  payment: Payment;
  /** True when the chosen method needs the card terminal, and therefore a connection. */
  hasCardPart: boolean;
  /** What is paid in cash, before change. */
  cashCents: number;
  receivedCents: number;
}

const INITIAL_DRAFT: PaymentDraft = {
  method: 'cash',
  receivedText: '',
  cardPaymentRef: '',
  remainderMethod: 'card',
  typedPart: 'cash',
  partText: '',
};

export function usePaymentDraft(totalCents: number): PaymentForm {
  const { parseMoney } = useFormatters();
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const { method, remainderMethod } = draft;

  // The keypad's text ends with the decimal separator until the next digit is typed.
  const parseKeypadText = (text: string): number | null => parseMoney(text.replace(/\D$/, ''));
  const partCents = parseKeypadText(draft.partText) ?? 0;
  const splitCashCents = draft.typedPart === 'cash' ? partCents : totalCents - partCents;
  const cashCents = method === 'split' ? splitCashCents : totalCents;
  const receivedCents = parseKeypadText(draft.receivedText) ?? Math.max(0, cashCents);
  const cardPaymentRef = draft.cardPaymentRef.trim() || null;
  const payments: Record<Payment['method'], Payment> = {
    cash: { method: 'cash', receivedCents },
    card: { method: 'card', cardPaymentRef },
    other: { method: 'other' },
    split: { method: 'split', cashCents, receivedCents, remainderMethod, cardPaymentRef },
  };

  return {
    draft,
    updateDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),
    payment: payments[method],
    hasCardPart: method === 'card' || (method === 'split' && remainderMethod === 'card'),
    cashCents,
    receivedCents,
  };
}
