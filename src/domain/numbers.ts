export const SKU_PREFIX_PATTERN = /^[A-Z]{2,4}$/;

function padSequence(sequence: number, digitCount: number): string {
  return String(sequence).padStart(digitCount, '0');
}

/** `VIN-A0041` */
export function formatSku(skuPrefix: string, registerCode: string, sequence: number): string {
  return `${skuPrefix}-${registerCode}${padSequence(sequence, 4)}`;
}

/** `A-000319` */
export function formatSaleNumber(registerCode: string, sequence: number): string {
  return `${registerCode}-${padSequence(sequence, 6)}`;
}

/** `C-A0007` */
export function formatContractNumber(registerCode: string, sequence: number): string {
  return `C-${registerCode}${padSequence(sequence, 4)}`;
}

/** `VIN-BOX-A07` */
export function formatContainerCode(
  skuPrefix: string,
  registerCode: string,
  sequence: number,
): string {
  return `${skuPrefix}-BOX-${registerCode}${padSequence(sequence, 2)}`;
}
