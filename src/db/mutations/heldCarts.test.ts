import {
  buildHeldCart,
  buildItem,
  DEVICE_ID,
  LOCATION_ID,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { getCart } from '../queries/cart';
import { listHeldCarts } from '../queries/heldCarts';
import { addCustomSaleLine, addItemToCart, setDiscount } from './cart';
import { discardHeldCart, holdCart, resumeHeldCart } from './heldCarts';

const CONTEXT = { deviceId: DEVICE_ID, now: new Date(TEST_INSTANT) };

async function setUpHeldCart() {
  const item = buildItem();
  const testDatabase = await createTestDatabase({ items: [item] });
  const { db, mutate } = testDatabase;
  await mutate(addItemToCart, { itemId: item.id });
  await mutate(setDiscount, { lineId: null, discount: { kind: 'percentage', percentage: 10 } });
  await mutate(holdCart, 'Red hat');
  const [heldCart] = await listHeldCarts(db, LOCATION_ID);
  return { ...testDatabase, item, heldCartId: heldCart!.id };
}

it('empties the cart when it is held', async () => {
  const { db } = await setUpHeldCart();
  expect(await getCart(db, CONTEXT)).toBeNull();
});

it('restores lines and discount on resuming', async () => {
  const { db, mutate, heldCartId } = await setUpHeldCart();
  await mutate(resumeHeldCart, heldCartId);
  expect(await getCart(db, CONTEXT)).toMatchObject({
    totalCents: 2250,
    lines: [{ title: 'Denim jacket' }],
  });
});

it('holds the current cart in exchange', async () => {
  const { db, mutate, heldCartId } = await setUpHeldCart();
  await mutate(addCustomSaleLine, { title: 'Mug', priceCents: 400, categoryId: null });
  await mutate(resumeHeldCart, heldCartId);
  expect(await listHeldCarts(db, LOCATION_ID)).toMatchObject([{ lines: [{ title: 'Mug' }] }]);
});

it('marks an item that was sold while the cart was held', async () => {
  const { db, mutate, putRows, item, heldCartId } = await setUpHeldCart();
  await putRows({ items: [{ ...item, status: 'sold' }] });
  await mutate(resumeHeldCart, heldCartId);
  expect((await getCart(db, CONTEXT))?.lines).toMatchObject([{ unavailableReason: 'sold' }]);
});

it('does not resume a cart that is no longer held', async () => {
  const { mutate, heldCartId } = await setUpHeldCart();
  await mutate(discardHeldCart, heldCartId);
  expect(await mutate(resumeHeldCart, heldCartId)).toBe(false);
});

it('does not list the carts of another location', async () => {
  const { db } = await createTestDatabase({ heldCarts: [buildHeldCart({ locationId: 'branch' })] });
  expect(await listHeldCarts(db, LOCATION_ID)).toEqual([]);
});
