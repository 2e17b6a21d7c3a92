import type { VatSettings } from '@/domain/vat';

import type { MutationContext } from './context';

/** Writes scheme and rate together, so that edits on two devices never mix. */
export async function updateVatSettings(
  context: MutationContext,
  { vatScheme, vatRatePct }: VatSettings,
): Promise<void> {
  context.assertAllowed('editShop');
  await context.updateRow('shop', context.shop.id, { vatScheme, vatRatePct });
}
