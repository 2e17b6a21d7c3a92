import type { MessageTree } from '@/i18n/translation';

/** Returns each message by its dotted key. */
export function flattenMessages(messages: MessageTree, prefix = ''): Map<string, string> {
  return new Map(
    Object.entries(messages).flatMap(([key, value]): [string, string][] =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : [...flattenMessages(value, `${prefix}${key}.`)],
    ),
  );
}
