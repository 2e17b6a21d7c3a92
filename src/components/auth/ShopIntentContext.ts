import { createContext, use } from 'react';

/** What a user without a shop does after signing up. */
export type ShopIntent = 'create' | 'join';

interface ShopIntentState {
  intent: ShopIntent;
  setIntent: (intent: ShopIntent) => void;
}

export const ShopIntentContext = createContext<ShopIntentState | null>(null);

export function useShopIntent(): ShopIntentState {
  const state = use(ShopIntentContext);
  if (!state) throw new Error('useShopIntent needs an enclosing ShopIntentContext');
  return state;
}
