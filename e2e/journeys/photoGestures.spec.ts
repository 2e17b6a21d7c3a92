import { expect, test } from '../support/fixtures';
import { pickPhotos } from '../support/photoSteps';
import { fillField, pressButton } from '../support/salesSteps';
import { Touchscreen } from '../support/Touchscreen';

const createPoint = (x: number, y = 420) => ({ x, y });

test('an item’s photos follow swipes, pinches and double taps', async ({ openDevice }) => {
  const device = await openDevice('emptyShop');
  const { page } = device;
  await device.navigate('/items/new');
  await pickPhotos(page);
  await fillField(page, 'Title', 'Tea dress');
  await fillField(page, 'Price', '30');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Tea dress' })).toBeVisible();
  const touchscreen = await Touchscreen.attach(page);
  const viewer = page.getByRole('dialog');
  const photo = viewer.locator('img').last();
  const getPhotoBox = async () => (await photo.boundingBox())!;

  await test.step('a swipe pages the carousel', async () => {
    await touchscreen.drag([createPoint(340, 230), createPoint(40, 230)]);
    const secondPage = page.getByRole('button', { name: 'Photo 2 of 3' });
    await expect(secondPage).toBeInViewport({ ratio: 0.99 });
    await secondPage.click();
    await expect(viewer.getByText('2 of 3')).toBeVisible();
  });

  await test.step('a swipe pages the viewer', async () => {
    await touchscreen.drag([createPoint(340), createPoint(40)]);
    await expect(viewer.getByText('3 of 3')).toBeVisible();
    await expect.poll(getPhotoBox).toMatchObject({ x: 0, width: 390 });
  });

  await test.step('a pinch zooms in', async () => {
    await touchscreen.drag(
      [createPoint(195, 380), createPoint(195, 220)],
      [createPoint(195, 460), createPoint(195, 620)],
    );
    await expect(viewer.getByRole('button', { name: 'Zoom out' })).toBeVisible();
    expect((await getPhotoBox()).width).toBeGreaterThan(600);
  });

  await test.step('two drags move the zoomed photo and keep the zoom', async () => {
    const { x, width } = await getPhotoBox();
    await touchscreen.drag([createPoint(150), createPoint(210)]);
    await touchscreen.drag([createPoint(150), createPoint(210)]);
    await expect.poll(async () => (await getPhotoBox()).x).toBeGreaterThan(x + 30);
    expect((await getPhotoBox()).width).toBeCloseTo(width);
  });

  await test.step('a double tap zooms out', async () => {
    await touchscreen.doubleTap(createPoint(195));
    await expect.poll(getPhotoBox).toMatchObject({ x: 0, width: 390 });
  });
});
