import { pickChangedFields } from '@/domain/changedFields';

import { ConsignorInUseError } from '../consignmentErrors';
import { RowNotFoundError } from '../errors';
import { findConsignor, getConsignorUsage } from '../queries/consignors';
import type { Consignor } from '../schema';
import { validateName } from './catalogRules';
import { assertWithinLimit, type MutationContext } from './context';

export type ConsignorFields = Pick<Consignor, 'name' | 'phone' | 'email' | 'iban' | 'address'>;

function validateFields<Fields extends Partial<ConsignorFields>>(fields: Fields): Fields {
  for (const text of [fields.phone, fields.email, fields.iban]) {
    assertWithinLimit('maxNameLength', text?.length ?? 0);
  }
  assertWithinLimit('maxNotesLength', fields.address?.length ?? 0);
  return fields.name === undefined ? fields : { ...fields, name: validateName(fields.name) };
}

/** Resolves to the id. Two consignors may have the same name. */
export async function createConsignor(
  context: MutationContext,
  fields: Partial<ConsignorFields> & Pick<Consignor, 'name'>,
): Promise<string> {
  context.assertAllowed('manageConsignors');
  const id = context.createId();
  await context.createRow('consignor', { ...validateFields(fields), id, createdAt: context.now });
  return id;
}

export async function updateConsignor(
  context: MutationContext,
  { id, fields }: { id: string; fields: Partial<ConsignorFields> },
): Promise<void> {
  context.assertAllowed('manageConsignors');
  const consignor = await findConsignor(context.db, id);
  if (!consignor || consignor.deletedAt) throw new RowNotFoundError('consignors', id);
  await context.updateRow('consignor', id, pickChangedFields(consignor, validateFields(fields)));
}

export async function deleteConsignor(context: MutationContext, id: string): Promise<void> {
  context.assertAllowed('manageConsignors');
  const usage = await getConsignorUsage(context.db, id);
  if (usage.balanceCents !== 0 || usage.activeItemCount > 0) {
    throw new ConsignorInUseError(id, usage);
  }
  await context.deleteRow('consignor', id);
}
