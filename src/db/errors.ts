import type { LIMITS } from '@/constants/limits';
import type { Action, DenialReason } from '@/domain/plan';

/** The member's role or the shop's plan does not allow `action`. */
export class AccessDeniedError extends Error {
  constructor(
    readonly action: Action,
    readonly reason: DenialReason,
  ) {
    super(`action ${action} is denied: ${reason}`);
    this.name = 'AccessDeniedError';
  }
}

export class LimitExceededError extends Error {
  constructor(
    readonly limitName: keyof typeof LIMITS,
    readonly limit: number,
    value: number,
  ) {
    super(`${value} exceeds ${limitName} (${limit})`);
    this.name = 'LimitExceededError';
  }
}

export class RowNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`${tableName} has no row with id ${id}`);
    this.name = 'RowNotFoundError';
  }
}
