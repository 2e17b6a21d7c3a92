import { screen } from '@testing-library/react-native';

import { buildCategory, buildItem, buildMember, buildShop } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { waitForPayloads } from '../helpers/waitForPayloads';

describe('categories and locations', () => {
  it('counts the items of subcategories', async () => {
    const clothing = buildCategory({ name: 'Clothing' });
    const coats = buildCategory({ name: 'Coats', parentId: clothing.id });
    const items = [clothing, coats].map(({ id }) => buildItem({ categoryId: id }));
    await renderApp({ url: '/categories', rows: { categories: [clothing, coats], items } });

    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('stores the position of a new location', async () => {
    const app = await renderApp({ url: '/locations' });
    await app.pressButton('New location');
    await app.fillFields({ Name: 'Market' });
    await app.pressButton('Use my position');
    await screen.findByText('Position set');
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toMatchObject([{ latitude: 48.8566, longitude: 2.3522 }]);
  });

  it('keeps the typed address when the position is refused', async () => {
    const app = await renderApp({ url: '/locations' });
    app.adapters.position.getCurrentPosition.mockResolvedValue({ status: 'denied' });
    await app.pressButton('New location');
    await app.fillFields({ Name: 'Market', Address: '1 Quay' });
    await app.pressButton('Use my position');
    await screen.findByText('Relot isn’t allowed to use your position');
    await app.pressButton('Save');

    expect(await waitForPayloads(app)).toMatchObject([{ address: '1 Quay', latitude: null }]);
  });

  it('prompts an upgrade for a second location on the single plan', async () => {
    const rows = { shops: [buildShop({ plan: 'single' })] };
    const app = await renderApp({ url: '/locations', rows });
    await app.pressButton('New location');

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it('keeps staff out of the locations', async () => {
    await renderApp({ url: '/locations', rows: { members: [buildMember({ role: 'staff' })] } });

    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  });
});
