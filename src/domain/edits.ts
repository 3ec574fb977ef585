export interface Edit<Fields> {
  changes: Partial<Fields>;
  expected: Partial<Fields>;
}

/** Returns the fields of `values` that differ from `original`, with their old values. */
export function createEdit<Fields extends object>(
  original: NoInfer<Fields>,
  values: Fields,
): Edit<Fields> {
  const edit: Edit<Fields> = { changes: {}, expected: {} };
  for (const field of Object.keys(values) as Array<keyof Fields>) {
    if (values[field] !== original[field]) {
      edit.changes[field] = values[field];
      edit.expected[field] = original[field];
    }
  }
  return edit;
}

export function hasChanges(edit: Edit<object>): boolean {
  return Object.keys(edit.changes).length > 0;
}

/** Makes `edit` expect the values of `current`, so that it overwrites them. */
export function rebaseEdit<Fields extends object>(
  edit: Edit<Fields>,
  current: Fields,
): Edit<Fields> {
  const fields = Object.keys(edit.changes) as Array<keyof Fields>;
  const expected = Object.fromEntries(
    fields.map(field => [field, current[field]]),
  );
  return { changes: edit.changes, expected: expected as Partial<Fields> };
}
