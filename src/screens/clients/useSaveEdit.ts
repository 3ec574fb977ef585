import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createEdit,
  hasChanges,
  rebaseEdit,
  type Edit,
} from '../../domain/edits';
import { getProblem } from '../../http/ApiError';

interface EditOptions<Fields> {
  /** Only the value of the first render is used: the record as the user saw it. */
  original: Fields;
  send(edit: Edit<Fields>): Promise<unknown>;
  getFieldLabel(field: keyof Fields): string;
  onSaved(): void;
}

type SaveEdit<Fields> = (
  values: Fields,
  form: { setError(name: 'root', error: { message: string }): void },
) => Promise<void>;

/** Sends the changed fields. A conflict shows the server's values; saving again replaces them. */
export function useSaveEdit<
  Fields extends Record<keyof Fields, string | null>,
>({
  original,
  send,
  getFieldLabel,
  onSaved,
}: EditOptions<Fields>): SaveEdit<Fields> {
  const { t } = useTranslation();
  const initialRecord = useRef(original);
  const conflictingRecord = useRef<Fields>(null);

  return async (values, form) => {
    const edit = createEdit(initialRecord.current, values);
    try {
      if (hasChanges(edit)) {
        await send(
          conflictingRecord.current
            ? rebaseEdit(edit, conflictingRecord.current)
            : edit,
        );
      }
      onSaved();
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      const current = problem.current as Fields;
      conflictingRecord.current = current;
      const serverText = (Object.keys(edit.changes) as Array<keyof Fields>)
        .map(field => `${getFieldLabel(field)}: ${current[field] || '—'}`)
        .join('\n');
      form.setError('root', { message: t('form.conflict', { serverText }) });
    }
  };
}
