import { z } from 'zod';

export const conflictCodeSchema = z
  .enum([
    'item_already_sold',
    'item_unknown',
    'barcode_taken',
    'row_in_use',
    'row_deleted',
    'last_location',
    'category_cycle',
    'currency_fixed',
    'line_already_refunded',
    'already_resolved',
    'contract_signed',
    'item_on_other_contract',
    'duplicate_payout',
    'payout_already_voided',
  ])
  .meta({ id: 'ConflictCode' });
export type ConflictCode = z.infer<typeof conflictCodeSchema>;

const rejectionCodeSchema = z
  .enum([
    'plan_expired',
    'plan_limit',
    'role_forbidden',
    'member_removed',
    'invalid_change',
    'unknown_reference',
  ])
  .meta({ id: 'RejectionCode' });
type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const changeResultSchema = z
  .object({
    changeId: z.string(),
    outcome: z.enum(['accepted', 'conflict', 'rejected']),
    httpStatus: z.int().meta({ description: '200, 409 for a conflict, 403 or 422 if rejected.' }),
    code: z.union([conflictCodeSchema, rejectionCodeSchema]).optional(),
    detail: z.string().optional(),
  })
  .meta({ id: 'ChangeResult' });
export type ChangeResult = z.infer<typeof changeResultSchema>;

/** Thrown while a change is checked or applied. Nothing of that change is stored. */
export class ChangeRejection extends Error {
  constructor(
    readonly code: RejectionCode,
    detail: string,
  ) {
    super(detail);
  }

  toResult(changeId: string): ChangeResult {
    const isInvalid = this.code === 'invalid_change' || this.code === 'unknown_reference';
    const httpStatus = isInvalid ? 422 : 403;
    return { changeId, outcome: 'rejected', httpStatus, code: this.code, detail: this.message };
  }
}

export function rejectInvalid(detail: string): never {
  throw new ChangeRejection('invalid_change', detail);
}

export function rejectUnknownReference(tableName: string, id: string): never {
  throw new ChangeRejection('unknown_reference', `${tableName} has no row with id ${id}`);
}

export function createAppliedResult(changeId: string, code?: ConflictCode): ChangeResult {
  return code
    ? { changeId, outcome: 'conflict', httpStatus: 409, code }
    : { changeId, outcome: 'accepted', httpStatus: 200 };
}
