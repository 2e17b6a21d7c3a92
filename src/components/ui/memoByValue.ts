import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, but compares plain objects and arrays by value. A query returns new objects for
 * unchanged rows whose index in the list has changed.
 */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
