import { test } from '../support/fixtures';
import { getControls } from '../support/getControls';

test('owner', async ({ openDevice }) => {
  await getControls(await openDevice('owner')).capture('owner', '1 sale conflict');
});

test('staff', async ({ openDevice }) => {
  await getControls(await openDevice('staff')).capture('staff', 'Latest sales');
});

test('new shop', async ({ openDevice }) => {
  await getControls(await openDevice('emptyShop')).capture('first-use', 'Add your first item');
});
