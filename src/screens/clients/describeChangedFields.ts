import type { Edit } from '../../domain/edits';

/** Returns one "label: value" line of `record` for each field that `edit` changes. */
export function describeChangedFields<
  Fields extends Record<keyof Fields, string | null>,
>(
  record: Fields,
  edit: Edit<Fields>,
  getLabel: (field: keyof Fields) => string,
): string {
  return (Object.keys(edit.changes) as Array<keyof Fields>)
    .map(field => `${getLabel(field)}: ${record[field] || '—'}`)
    .join('\n');
}
