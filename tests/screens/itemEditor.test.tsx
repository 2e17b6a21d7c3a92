import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SyncedRows } from '@/db/syncedTables';

import { buildConsignor, buildContainer, buildContract, buildItem } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { waitForPayloads } from '../helpers/waitForPayloads';

const MISSING_PHOTO = { uri: 'file:///missing.jpg', width: 800, height: 600 };

function renderNewItem(query = '', rows: SyncedRows = {}) {
  return renderApp({ url: `/items/new${query}`, rows });
}

async function renderExistingItem(fields: Parameters<typeof buildItem>[0] = {}) {
  const item = buildItem(fields);
  const app = await renderApp({ url: `/items/${item.id}/edit`, rows: { items: [item] } });
  await screen.findByLabelText('Title');
  return { ...app, item };
}

describe('a new item', () => {
  it('asks for a title and a price', async () => {
    const app = await renderNewItem();
    await app.pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a price.')).toBeOnTheScreen();
  });

  it('saves a draft with only a title', async () => {
    const app = await renderNewItem();
    await app.fillFields({ Title: 'Ring' });
    await app.pressButton('Save draft');

    expect(await waitForPayloads(app)).toMatchObject([{ title: 'Ring', status: 'draft' }]);
  });

  it('keeps the container and the consignor for the next item', async () => {
    const [container, consignor] = [buildContainer(), buildConsignor()];
    const app = await renderNewItem(`?containerId=${container.id}&consignorId=${consignor.id}`, {
      containers: [container],
      consignors: [consignor],
    });
    await app.fillFields({ Title: 'Coat', Price: '40', Brand: 'COS' });
    await app.pressButton('Save, add next');
    await screen.findByText('1 added');
    await app.fillFields({ Title: 'Scarf', Price: '12,50' });
    await app.pressButton('Save, add next');

    const [, payload] = await waitForPayloads(app, 2);
    expect(payload).toMatchObject({
      priceCents: 1250,
      containerId: container.id,
      consignorId: consignor.id,
      commissionPct: 40,
    });
    expect(payload).not.toHaveProperty('brand');
  });

  it('shows the shares at the commission of the chosen consignor’s contract', async () => {
    const consignor = buildConsignor({ name: 'Anna' });
    const contract = buildContract({
      consignorId: consignor.id,
      commissionPct: 30,
      status: 'signed',
      signedAt: '2027-03-01T10:00:00.000Z',
      endDate: '2027-06-01',
    });
    const app = await renderNewItem('', { consignors: [consignor], contracts: [contract] });
    await app.fillFields({ Price: '6.45' });
    await app.pressButton(/^Consignor:/);
    await app.chooseOption('Anna');

    expect(await screen.findByText('Anna gets €4.52, the shop keeps €1.93.')).toBeOnTheScreen();
  });

  it('fills the barcode from a scan', async () => {
    const app = await renderNewItem();
    await app.pressButton('Scan barcode');
    await screen.findByTestId('camera');
    await act(() => Promise.resolve(app.adapters.scanner.scanCode('0884912129741', 'ean13')));

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('884912129741');
  });

  it('names the item that already has the barcode', async () => {
    const items = [buildItem({ title: 'Jeans', sku: 'VIN-B0007', barcode: 'X1' })];
    const app = await renderNewItem('?barcode=x1', { items });
    await app.fillFields({ Title: 'Coat', Price: '40' });
    await app.pressButton('Save');

    expect(
      await screen.findByText('“Jeans” (VIN-B0007) already has this barcode.'),
    ).toBeOnTheScreen();
  });

  it('selects a category that is created from the form', async () => {
    const app = await renderNewItem();
    await app.pressButton(/^Category:/);
    await app.pressButton('New category');
    await app.fillFields({ Name: 'Coats' });
    await app.user.press(screen.getAllByRole('button', { name: 'Save' })[0]!);

    expect(await screen.findByRole('button', { name: 'Category: Coats' })).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const app = await renderNewItem();
    await app.fillFields({ Title: 'Coat', Price: '40' });
    app.adapters.photos.takePhoto = () =>
      Promise.resolve({ status: 'taken', photo: MISSING_PHOTO });
    app.adapters.photos.resizePhoto = (photo) => Promise.resolve(photo);
    await app.pressButton(/^Add photos/);
    await app.pressButton(/Take a photo/);
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await app.pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coat');
  });

  it.each([
    ['sold', 'X1'],
    ['in_stock', ''],
  ] as const)('as a copy of an item that is %s has the barcode "%s"', async (status, expected) => {
    const original = buildItem({ status, barcode: 'X1' });
    await renderNewItem(`?copyOf=${original.id}`, { items: [original] });

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(expected);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Denim jacket');
  });
});

describe('an existing item', () => {
  it('does not write back a field that another device changed meanwhile', async () => {
    const app = await renderExistingItem();
    app.server.shop.putRows({ items: [{ ...app.item, title: 'Renamed', status: 'sold' }] });
    await screen.findByText('This item is sold');
    await app.fillFields({ Price: '20' });
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toEqual([{ priceCents: 2000 }]);
  });

  it('goes from draft into stock when it is saved with a price', async () => {
    const app = await renderExistingItem({ status: 'draft', priceCents: null });
    await app.fillFields({ Price: '20' });
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toEqual([{ priceCents: 2000, status: 'in_stock' }]);
  });

  it('stores the commission that is shown when its consignor changes', async () => {
    const [anna, ben] = [buildConsignor({ name: 'Anna' }), buildConsignor({ name: 'Ben' })];
    const item = buildItem({ consignorId: anna.id, commissionPct: null });
    const rows = { items: [item], consignors: [anna, ben] };
    const app = await renderApp({ url: `/items/${item.id}/edit`, rows });
    await app.pressButton('Consignor: Anna');
    await app.chooseOption('Ben');
    await screen.findByText(/^Ben gets/);
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toEqual([{ consignorId: ben.id, commissionPct: 40 }]);
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderExistingItem();
    await app.pressButton('Delete item');
    await app.pressButton('Delete');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });

  it('cannot be deleted once it is sold', async () => {
    await renderExistingItem({ status: 'sold' });

    expect(screen.queryByRole('button', { name: 'Delete item' })).toBeNull();
  });
});

describe('photos', () => {
  it('are reordered from the menu', async () => {
    const app = await renderExistingItem({ photoIds: ['a', 'b', 'c'] });
    const lastTile = screen.getByLabelText('Photo 3 of 3');
    await app.user.press(lastTile);
    await app.pressButton(/Make it the cover/);
    await waitFor(() => expect(screen.getByLabelText('Photo 1 of 3')).toBe(lastTile));
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toEqual([{ photoIds: ['c', 'a', 'b'] }]);
  });

  it('are reordered by dragging', async () => {
    const app = await renderExistingItem({ photoIds: ['a', 'b', 'c'] });
    const position = { translationX: 180, translationY: 0 };
    await act(() =>
      Promise.resolve(
        fireGestureHandler(getByGestureTestId('photo-drag-0'), [{}, {}, position, position]),
      ),
    );
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toEqual([{ photoIds: ['b', 'c', 'a'] }]);
  });

  it('are picked only up to the limit', async () => {
    const app = await renderExistingItem({ photoIds: [...'abcdefgh'] });
    app.adapters.photos.selectionCount = 5;
    await app.pressButton(/^Add photos/);
    await app.pressButton(/Choose from library/);

    expect(await screen.findByRole('button', { name: 'Add photos, 10 of 10' })).toBeOnTheScreen();
  });

  it('explain a denied camera', async () => {
    const app = await renderNewItem();
    app.adapters.photos.cameraResult = 'denied';
    await app.pressButton(/^Add photos/);
    await app.pressButton(/Take a photo/);

    expect(await screen.findByText('Relot isn’t allowed to use the camera')).toBeOnTheScreen();
  });
});
