import { buildCategory, buildConsignor, buildContainer, buildItem } from '../helpers/builders';

const anna = buildConsignor({ name: 'Anna Weber' });
const rail = buildContainer({ name: 'Rail 2', code: 'BOX-2' });
export const coats = buildCategory({ name: 'Coats' });
export const coat = buildItem({
  title: 'Wool coat',
  sku: 'VIN-A0001',
  priceCents: 12000,
  consignorId: anna.id,
  commissionPct: 40,
});
export const scarf = buildItem({
  title: 'Silk scarf',
  brand: 'Hermès',
  barcode: '884912129741',
  containerId: rail.id,
});
export const lamp = buildItem({ title: 'Desk lamp', sku: 'VIN-A0003', status: 'sold' });
export const rows = {
  consignors: [anna],
  containers: [rail],
  categories: [coats],
  items: [coat, scarf, lamp],
};
