import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp, type RenderedApp } from '../helpers/renderApp';

const BARCODE = '4006381333931';

async function scanBarcode({ adapters }: RenderedApp) {
  act(() => router.navigate('/scan'));
  await screen.findByTestId('camera');
  act(() => adapters.scanner.scanCode(BARCODE, 'ean13'));
}

async function saveItem({ user }: RenderedApp) {
  await user.paste(await screen.findByLabelText('Title'), 'Cobalt tea dress');
  await user.paste(screen.getByLabelText('Price'), '32.50');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/^Saved as/);
}

it('acceptance 1: an empty shop shows "No items yet" with Scan and Add', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('tab', { name: 'Inventory' }));

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

it('acceptance 2: an unknown barcode opens New item, which is saved as in stock', async () => {
  const app = await renderApp({ url: '/inventory' });
  await screen.findByText('No items yet');
  await scanBarcode(app);
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
  expect(screen.getByRole('heading', { name: 'New item' })).toBeOnTheScreen();

  await saveItem(app);
  act(() => router.dismissTo('/inventory'));

  expect(await screen.findByText('Cobalt tea dress')).toBeOnTheScreen();
  expect(screen.getByText('In stock')).toBeOnTheScreen();
});

it('acceptance 3: the same barcode opens the existing item and creates no duplicate', async () => {
  const app = await renderApp({ url: '/inventory' });
  await screen.findByText('No items yet');
  await scanBarcode(app);
  await saveItem(app);

  await scanBarcode(app);
  expect(await screen.findByRole('heading', { name: 'Cobalt tea dress' })).toBeOnTheScreen();

  act(() => router.dismissTo('/inventory'));
  expect(await screen.findByText('1 in stock')).toBeOnTheScreen();
});
