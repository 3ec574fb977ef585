import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createEdit,
  hasChanges,
  rebaseEdit,
  type Edit,
} from '../../domain/edits';
import { getProblem } from '../../http/ApiError';
import { SubmissionError } from './useZodForm';

interface EditOptions<Fields, Current> {
  /** Only the value of the first render is used: the record as the user saw it. */
  original: Fields;
  /** Defaults to `createEdit`. */
  buildEdit?(original: Fields, values: Fields): Edit<Fields>;
  send(edit: Edit<Fields>): Promise<unknown>;
  /** Describes the server's record after `edit` has conflicted with it. */
  describeConflict(current: Current, edit: Edit<Fields>): string;
  onSaved(): void;
}

/** Returns a form's `onSubmit`. It sends the changed fields; after a conflict, the next call overwrites. */
export function useSaveEdit<
  Fields extends object,
  Current extends Fields = Fields,
>({
  original,
  buildEdit = createEdit,
  send,
  describeConflict,
  onSaved,
}: EditOptions<Fields, Current>): (values: Fields) => Promise<void> {
  const { t } = useTranslation();
  const initialRecord = useRef(original);
  const expectedRecord = useRef(original);

  return async values => {
    const edit = rebaseEdit(
      buildEdit(initialRecord.current, values),
      expectedRecord.current,
    );
    try {
      if (hasChanges(edit)) {
        await send(edit);
      }
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      const current = problem.current as Current;
      expectedRecord.current = current;
      throw new SubmissionError(
        t('form.conflict', { serverText: describeConflict(current, edit) }),
      );
    }
    onSaved();
  };
}
