import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildConsignor, buildItem } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

it('acceptance 5: selling a consigned item of 100.00 at 40% raises the balance by 60.00', async () => {
  const consignor = buildConsignor();
  const coat = buildItem({ priceCents: 10000, consignorId: consignor.id, commissionPct: 40 });
  const { user } = await renderApp({
    url: `/consignors/${consignor.id}`,
    rows: { consignors: [consignor], items: [coat] },
  });
  expect(await screen.findByText('€0.00')).toBeVisible();

  act(() => router.push(`/items/${coat.id}`));
  await user.press(await screen.findByRole('button', { name: 'Add to cart' }));
  act(() => router.push('/checkout'));
  await user.press(await screen.findByRole('button', { name: 'Charge €100.00' }));
  await user.press(await screen.findByRole('button', { name: 'Confirm cash payment' }));
  await screen.findByRole('button', { name: 'New sale' });

  act(() => router.push(`/consignors/${consignor.id}`));
  expect(await screen.findByText('€60.00')).toBeVisible();
  expect(screen.getByText(/€100\.00 less 40%/)).toBeVisible();
});
