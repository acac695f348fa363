/** Returns the fields of `values` that differ from `original`. Saving only those keeps another user's concurrent edit. */
export function pickChanges<Values extends object>(
  values: Values,
  original: Record<keyof Values, unknown>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(original[name])) {
      changes[name] = values[name];
    }
  }
  return changes;
}
