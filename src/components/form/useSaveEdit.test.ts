import { renderHook } from '@testing-library/react-native';
import { ApiError } from '../../http/ApiError';
import { useSaveEdit } from './useSaveEdit';
import { SubmissionError } from './useZodForm';

const ORIGINAL = { name: 'Descaling', priceCents: 5000 };

function renderSaveEdit(send: jest.Mock) {
  return renderHook(
    (original: typeof ORIGINAL) =>
      useSaveEdit({
        original,
        send,
        describeConflict: current => current.name,
        onSaved: jest.fn(),
      }),
    { initialProps: ORIGINAL },
  );
}

function createConflictingSend(current: typeof ORIGINAL) {
  const problem = {
    status: 409,
    code: 'edit_conflict',
    title: 'Conflict',
    detail: '',
    current,
  };
  return jest.fn().mockRejectedValueOnce(new ApiError(problem));
}

it('does not revert a field that changed on the server while the form was open', async () => {
  const send = jest.fn();
  const { result, rerender } = renderSaveEdit(send);
  rerender({ ...ORIGINAL, priceCents: 6000 });

  await result.current({ ...ORIGINAL, name: 'Cleaning' });

  expect(send).toHaveBeenCalledWith({
    changes: { name: 'Cleaning' },
    expected: { name: 'Descaling' },
  });
});

it('expects the server’s value on the save after a conflict', async () => {
  const send = createConflictingSend({ ...ORIGINAL, name: 'Flushing' });
  const { result } = renderSaveEdit(send);
  const values = { ...ORIGINAL, name: 'Cleaning' };
  await expect(result.current(values)).rejects.toThrow(SubmissionError);

  await result.current(values);

  expect(send).toHaveBeenLastCalledWith({
    changes: { name: 'Cleaning' },
    expected: { name: 'Flushing' },
  });
});

it('sends nothing when no field changed', async () => {
  const send = jest.fn();

  await renderSaveEdit(send).result.current(ORIGINAL);

  expect(send).not.toHaveBeenCalled();
});
