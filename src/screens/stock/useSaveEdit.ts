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
  /** The record as the user saw it when the form opened. */
  original: Fields;
  send(edit: Edit<Fields>): Promise<unknown>;
  /** Describes the server's version after a conflict. */
  describe(current: Fields): string;
  onConflict(message: string): void;
  onSaved(): void;
}

/** Sends the changed fields. After a conflict has been shown, the next save overwrites. */
export function useSaveEdit<Fields extends object>({
  original,
  send,
  describe,
  onConflict,
  onSaved,
}: EditOptions<Fields>): (values: Fields) => Promise<void> {
  const { t } = useTranslation();
  const conflictingRecord = useRef<Fields>(null);

  return async values => {
    const edit = createEdit(original, values);
    try {
      if (hasChanges(edit)) {
        await send(rebaseEdit(edit, conflictingRecord.current ?? original));
      }
      onSaved();
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      conflictingRecord.current = problem.current as Fields;
      const serverText = describe(conflictingRecord.current);
      onConflict(t('form.conflict', { serverText }));
    }
  };
}
