import { CURRENCY_CODES } from '@/domain/currency';

export const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: code }));
