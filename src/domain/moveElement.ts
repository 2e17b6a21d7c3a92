/** Returns a copy of `list` in which the element at `fromIndex` is at `toIndex`. */
export function moveElement<Element>(
  list: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...list];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
