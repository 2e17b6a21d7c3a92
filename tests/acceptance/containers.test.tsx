import { screen } from '@testing-library/react-native';

import { buildContainer, buildItem } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

it('acceptance 4: deleting a container that holds an item is blocked, with the item count', async () => {
  const container = buildContainer({ name: 'Rail 1' });
  const { user } = await renderApp({
    url: '/containers',
    rows: { containers: [container], items: [buildItem({ containerId: container.id })] },
  });

  await user.press(await screen.findByRole('button', { name: 'Actions for Rail 1' }));
  await user.press(await screen.findByRole('button', { name: /Delete$/ }));

  expect(await screen.findByText('It still holds 1 item. Move that item first.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete$/ })).toBeNull();
});
