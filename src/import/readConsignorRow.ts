import { LIMITS } from '@/constants/limits';
import { parseIban } from '@/domain/iban';

import type { RowReader } from './RowReader';

export interface ConsignorIdentity {
  /** Null when the file has only the account number. */
  name: string | null;
  account: string | null;
  email: string | null;
  phone: string | null;
}

export interface ConsignorRecord extends ConsignorIdentity {
  iban: string | null;
  address: string | null;
  balanceCents: number;
}

export function readConsignorIdentity(reader: RowReader, name: string | null): ConsignorIdentity {
  return {
    name,
    account: reader.readValue('account', LIMITS.maxNameLength / 2),
    email: reader.readValue('email'),
    phone: reader.readValue('phone'),
  };
}

/** Returns null when the row is left out; `reader.problems` then has the causes. */
export function readConsignorRow(reader: RowReader): ConsignorRecord | null {
  if (!reader.validateShape()) return null;
  const firstName = reader.readText('firstName');
  const otherName = reader.readText('lastName') ?? reader.readText('name');
  const hasFirstName = firstName !== null && otherName?.startsWith(`${firstName} `);
  const name = [hasFirstName ? null : firstName, otherName].filter(Boolean).join(' ');
  if (name === '') return reader.report('name', 'missingName');

  const ibanText = reader.readValue('iban');
  const address = reader.context.table.listTexts(reader.row, 'address').filter(Boolean).join(', ');
  reader.validateCurrency();
  const record = {
    ...readConsignorIdentity(reader, name),
    iban: ibanText === null ? null : (parseIban(ibanText) ?? reader.report('iban', 'invalidIban')),
    address: reader.limitLength('address', address, LIMITS.maxNotesLength) || null,
    balanceCents: reader.readSignedAmount('balance') ?? 0,
  };
  if (!reader.isLeftOut) reader.limitLength('name', name);
  return reader.isLeftOut ? null : record;
}
