import type { ConsignorUsage } from './queries/consignors';

export class ConsignorInUseError extends Error {
  constructor(
    consignorId: string,
    readonly usage: ConsignorUsage,
  ) {
    super(
      `consignor ${consignorId} has balanceCents ${usage.balanceCents} and activeItemCount ${usage.activeItemCount}`,
    );
    this.name = 'ConsignorInUseError';
  }
}

export class ContractSignedError extends Error {
  constructor(contractId: string) {
    super(`contract ${contractId} is signed and cannot be changed`);
    this.name = 'ContractSignedError';
  }
}

/** The items are not in the state that the contract operation needs. */
export class ContractItemsError extends Error {
  constructor(itemIds: readonly string[]) {
    super(`itemIds [${itemIds.join(', ')}] are empty or not available to the contract`);
    this.name = 'ContractItemsError';
  }
}
