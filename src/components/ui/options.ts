import { normalizeSearchText, splitSearchTerms } from '@/domain/text';

import type { IconName } from './Icon';

export interface Option<TValue extends string = string> {
  value: TValue;
  label: string;
  /** Replaces `label` in the closed field. */
  shortLabel?: string;
  caption?: string;
  icon?: IconName;
}

export function findOptionLabel(
  options: readonly Option[],
  value: string | null,
): string | undefined {
  const option = options.find((candidate) => candidate.value === value);
  return option?.shortLabel ?? option?.label;
}

/** Keeps the options that contain every word of `query`, ignoring case and accents. */
export function filterOptions<TValue extends string>(
  options: readonly Option<TValue>[],
  query: string,
): Option<TValue>[] {
  const words = splitSearchTerms(query);
  return options.filter((option) => {
    const text = normalizeSearchText(`${option.label} ${option.caption ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
