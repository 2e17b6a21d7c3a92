import { useState } from 'react';

import type { BankCandidate } from '@/db/queries/bankPayouts';

export interface BankSelection {
  payable: BankCandidate[];
  /** Due an amount, but without a usable IBAN. */
  excluded: BankCandidate[];
  selected: BankCandidate[];
  isSelected: (consignorId: string) => boolean;
  toggle: (consignorId: string) => void;
  setAll: (isSelected: boolean) => void;
}

/** Everyone starts selected. A candidate who appears later follows the last "all" or "none". */
export function useBankSelection(candidates: BankCandidate[]): BankSelection {
  const [isSelectedByDefault, setIsSelectedByDefault] = useState(true);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isSelected = (consignorId: string): boolean => choices[consignorId] ?? isSelectedByDefault;
  const payable = candidates.filter(({ ibanProblem }) => !ibanProblem);
  return {
    payable,
    excluded: candidates.filter(({ ibanProblem }) => ibanProblem),
    selected: payable.filter(({ consignorId }) => isSelected(consignorId)),
    isSelected,
    toggle: (consignorId) => setChoices({ ...choices, [consignorId]: !isSelected(consignorId) }),
    setAll(isAllSelected) {
      setIsSelectedByDefault(isAllSelected);
      setChoices({});
    },
  };
}
