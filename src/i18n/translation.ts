import type { en } from './en';

/** The same keys as `TMessages`, with any text. */
type Translated<TMessages> = {
  [TKey in keyof TMessages]: TMessages[TKey] extends string ? string : Translated<TMessages[TKey]>;
};

export type Catalog = Translated<typeof en>;

/** One feature's messages. A missing or surplus key is a type error. */
export type Translation<TFeature extends keyof Catalog> = Catalog[TFeature];

export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Copies each `_other` message to `_many`, the French plural category of whole millions. */
export function addManyForms(messages: MessageTree): MessageTree {
  const result: MessageTree = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}
