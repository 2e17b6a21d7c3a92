import { captureQueryStates } from '../support/captureQueryStates';
import { test } from '../support/fixtures';
import { getControls } from '../support/getControls';

/** The routes of one record whose feature file does not capture these states. */
const RECORD_ROUTES = {
  'consignor-edit': '/consignors/unknown/edit',
  intake: '/consignors/unknown/intake',
  'contract-new': '/contracts/new?consignorId=unknown',
  contract: '/contracts/unknown',
  'contract-edit': '/contracts/unknown/edit',
  'contract-unsold': '/contracts/unknown/unsold',
  statement: '/payouts/unknown',
  refund: '/sales/unknown/refund',
  'refund-receipt': '/sales/unknown/refund-receipt',
  'refund-conflict': '/conflicts/refunds/unknown',
  closing: '/register/unknown',
  'container-label': '/containers/unknown/label',
  'count-scanner': '/inventory-count/unknown/scan',
} as const;

const OTHER_ROUTES = {
  conflicts: '/conflicts',
  'link-item': '/sales/unknown/link-item?lineId=unknown',
  'close-day': '/register/close',
  'item-copy': '/items/new?copyOf=unknown',
  payment: '/checkout/payment',
} as const;

for (const [name, href] of Object.entries(RECORD_ROUTES)) {
  test(name, async ({ openDevice }) => {
    const device = await openDevice('emptyShop');
    await captureQueryStates(device, name, href);
    await getControls(device).capture(`${name}-deleted`, 'Go back');
  });
}

for (const [name, href] of Object.entries(OTHER_ROUTES)) {
  test(name, async ({ openDevice }) => {
    const device = await openDevice('emptyShop');
    // The dashboard caches some of these queries, so restart on another tab.
    await device.page.goto('/inventory');
    await getControls(device).waitForText('No items yet');
    await captureQueryStates(device, name, href);
  });
}
