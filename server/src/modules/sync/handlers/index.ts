import type { Entity } from '../entity.js';
import { cashMovementEntity } from './cashMovement.js';
import { categoryEntity } from './category.js';
import { consignorEntity } from './consignor.js';
import { consignorAdjustmentEntity } from './consignorAdjustment.js';
import { containerEntity } from './container.js';
import { contractEntity } from './contract.js';
import { heldCartEntity } from './heldCart.js';
import { itemEntity } from './item.js';
import { locationEntity } from './location.js';
import { payoutEntity } from './payout.js';
import { refundEntity } from './refund.js';
import { refundLineEntity } from './refundLine.js';
import { registerClosingEntity } from './registerClosing.js';
import { saleEntity } from './sale.js';
import { saleLineEntity } from './saleLine.js';
import { shopEntity } from './shop.js';

/** Every entity that a device can push, by the `entity` of a change. */
export const ENTITIES: Record<string, Entity> = {
  shop: shopEntity,
  location: locationEntity,
  category: categoryEntity,
  container: containerEntity,
  item: itemEntity,
  consignor: consignorEntity,
  contract: contractEntity,
  sale: saleEntity,
  saleLine: saleLineEntity,
  refund: refundEntity,
  refundLine: refundLineEntity,
  payout: payoutEntity,
  consignorAdjustment: consignorAdjustmentEntity,
  heldCart: heldCartEntity,
  cashMovement: cashMovementEntity,
  registerClosing: registerClosingEntity,
};
