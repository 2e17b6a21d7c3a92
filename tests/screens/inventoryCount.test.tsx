import { act, screen, waitFor } from '@testing-library/react-native';

import { buildContainer, buildItem, buildMember } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

const rail = buildContainer({ name: 'Rail 1' });
const coat = buildItem({ title: 'Wool coat', containerId: rail.id });
const dress = buildItem({ title: 'Tea <dress>', priceCents: 3250, containerId: rail.id });

/** Starts a count of the rail offline, and scans the coat. */
async function startCount(role: 'owner' | 'staff' = 'owner') {
  const app = await renderApp({
    url: '/inventory-count',
    rows: { containers: [rail], items: [coat, dress], members: [buildMember({ role })] },
    prepare: ({ network }) => network.setOnline(false),
  });
  await app.pressButton('New stocktake');
  await app.user.press(await screen.findByText('Rail 1'));
  await screen.findByTestId('camera');
  await act(() => Promise.resolve(app.adapters.scanner.scanCode(coat.sku)));
  await screen.findByText('Wool coat');
  return app;
}

it('keeps the running count over a pause', async () => {
  const app = await startCount();
  await app.pressButton('Pause');
  await app.user.press(await screen.findByText('Paused'));

  const progressBar = await screen.findByRole('progressbar', { name: 'Items found' });
  expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});

it('counts a missing item without a scan', async () => {
  const app = await startCount();
  await app.pressButton('See result');
  await app.user.press(await screen.findByText('Tea <dress>'));
  await app.user.press(await screen.findByText('It’s here'));

  expect(await screen.findByText('Nothing is missing')).toBeOnTheScreen();
});

it('applies the corrections in one step', async () => {
  const app = await startCount();
  await app.pressButton('See result');
  await app.pressButton('Finish');
  await app.pressButton('Apply corrections');

  expect(await screen.findByText('1 item was removed as lost.')).toBeOnTheScreen();
});

it('offers staff no corrections', async () => {
  const app = await startCount('staff');
  await app.pressButton('See result');
  await app.pressButton('Finish');

  expect(await screen.findByText(/Share the report with the owner/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('shares a report that lists the missing item with its value', async () => {
  const app = await startCount();
  const createPdf = jest.spyOn(app.adapters.printer, 'createPdf');
  const shareFile = jest.spyOn(app.adapters.sharing, 'shareFile');
  await app.pressButton('See result');
  await app.pressButton('Share report');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(createPdf.mock.lastCall?.[0].html).toMatch(
    /<h2>Missing<\/h2>.*Tea &lt;dress&gt;.*€32\.50.*<h2>Found<\/h2>/s,
  );
});
