import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { AddItemInput, AddItemOutcome } from '@/db/mutations/cart';
import type { CodeMatch } from '@/db/queries/codes';
import { useAddItemToCart, useShowCartError } from '@/hooks/useCart';
import { useLookUpCode } from '@/hooks/useItemSearch';
import type { HapticFeedback } from '@/platform/haptics';

/** Unlike a search term, a SKU or barcode is long, has a digit and has no spaces. */
const CODE_PATTERN = /^(?=.*\d)\S{8,}$/;

export interface ItemRefusal {
  kind: 'item';
  outcome: Exclude<AddItemOutcome, 'added'>;
  itemId: string;
  title: string;
}

/** Why the last scan or choice added nothing to the cart. */
export type Refusal = ItemRefusal | Exclude<CodeMatch, { kind: 'item' }>;

export interface CartEntry {
  searchText: string;
  setSearchText: (text: string) => void;
  refusal: Refusal | null;
  /** Clears the search text and the refusal. */
  reset: () => void;
  addItem: (input: AddItemInput) => Promise<HapticFeedback>;
  addScannedCode: (code: string) => Promise<HapticFeedback>;
  /** Treats the search text as a code, which is how a keyboard-style scanner sends one. */
  submitSearchText: () => void;
}

/** The ways into the cart: scanning, a typed code and a search result. */
export function useCartEntry(): CartEntry {
  const lookUpCode = useLookUpCode();
  const showCartError = useShowCartError();
  const { mutateAsync: addItemToCart } = useAddItemToCart();
  const [searchText, setSearchText] = useState('');
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const reset = useCallback(() => {
    setSearchText('');
    setRefusal(null);
  }, []);
  useFocusEffect(reset);

  async function addItem(input: AddItemInput): Promise<HapticFeedback> {
    setSearchText('');
    try {
      const { outcome, ...item } = await addItemToCart(input);
      setRefusal(outcome === 'added' ? null : { kind: 'item', outcome, ...item });
      if (outcome === 'added') return 'success';
      return outcome === 'already_in_cart' ? 'warning' : 'error';
    } catch (error) {
      showCartError(error);
      return 'error';
    }
  }

  async function addMatch(match: CodeMatch): Promise<HapticFeedback> {
    if (match.kind === 'item') return addItem({ itemId: match.item.id });
    setSearchText('');
    setRefusal(match);
    return 'error';
  }

  async function addTypedCode(code: string): Promise<void> {
    const match = await lookUpCode(code);
    if (match.kind === 'item' || CODE_PATTERN.test(code)) await addMatch(match);
  }

  return {
    searchText,
    setSearchText,
    refusal,
    reset,
    addItem,
    addScannedCode: async (code) => addMatch(await lookUpCode(code)),
    submitSearchText: () => void addTypedCode(searchText.trim()).catch(showCartError),
  };
}
