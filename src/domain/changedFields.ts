/** Returns the defined fields of `next` whose value differs from that in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<{ [Key in keyof Fields]?: unknown }>,
  next: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key of Object.keys(next) as (keyof Fields)[]) {
    const isChanged = JSON.stringify(next[key]) !== JSON.stringify(previous[key]);
    if (next[key] !== undefined && isChanged) changedFields[key] = next[key];
  }
  return changedFields;
}
