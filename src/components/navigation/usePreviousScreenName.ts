import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

const TAB_NAME_KEYS: Record<string, ParseKeys> = {
  index: 'common.tabs.dashboard',
  inventory: 'common.tabs.inventory',
  sales: 'common.tabs.sales',
  more: 'common.tabs.more',
};

const SCREEN_NAME_KEYS: Record<string, ParseKeys> = {
  'checkout/index': 'common.tabs.checkout',
  'containers/index': 'catalog.containers.title',
  'containers/[id]/index': 'catalog.containers.field',
  'consignors/index': 'consignors.title',
  'consignors/[id]/index': 'inventory.filters.consignor',
  'inventory-count/[id]/index': 'inventoryCount.title',
  'inventory-count/[id]/scan': 'inventoryCount.title',
  scan: 'scanner.title',
  'statistics/stock': 'statistics.title',
  sync: 'sync.title',
};

/** The `backLabel` of a screen that opens from several others; undefined for an unlisted one. */
export function usePreviousScreenName(): string | undefined {
  const { t } = useTranslation();
  const { key } = useRoute();
  const messageKey = useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute?.name !== '(tabs)') return SCREEN_NAME_KEYS[previousRoute?.name ?? ''];
    // The tabs have no state until the first change of tab.
    const tabs = previousRoute.state;
    return TAB_NAME_KEYS[tabs?.routes[tabs.index ?? 0]?.name ?? 'index'];
  });
  return messageKey && t(messageKey);
}
