import { createStandIns } from '../../../dev/fakes/platform';
import { ApiError } from '../../http/ApiError';
import { WriteJournal } from './WriteJournal';

function createJournal() {
  const { storage } = createStandIns().services;
  const sendRequest = jest.fn().mockResolvedValue('result');
  return {
    storage,
    sendRequest,
    journal: new WriteJournal(storage, 'key', sendRequest),
  };
}

function buildError(status: number, code: string) {
  return new ApiError({ status, code, title: '', detail: '' });
}

it('removes a write that the server applied', async () => {
  const { journal } = createJournal();

  await journal.sendNew('input', 'summary');

  expect(await journal.readUnconfirmed()).toBeNull();
});

it('removes a write that the server refused', async () => {
  const { journal, sendRequest } = createJournal();
  sendRequest.mockRejectedValue(buildError(422, 'amount_exceeds_remaining'));

  await expect(journal.sendNew('input', 'summary')).rejects.toThrow('422');

  expect(await journal.readUnconfirmed()).toBeNull();
});

it.each([
  new ApiError(null),
  buildError(504, 'gateway_error'),
  buildError(503, 'unavailable'),
  buildError(401, 'session_revoked'),
  buildError(429, 'rate_limited'),
])('keeps the write and its idempotency key after %s', async error => {
  const { journal, sendRequest } = createJournal();
  sendRequest.mockRejectedValue(error);

  await expect(journal.sendNew('input', 'summary')).rejects.toBe(error);

  expect(await journal.readUnconfirmed()).toEqual(sendRequest.mock.calls[0][0]);
});

it('sends no new write while one is unconfirmed', async () => {
  const { journal, sendRequest } = createJournal();
  sendRequest.mockRejectedValueOnce(new ApiError(null));
  await journal.sendNew('first', 'summary').catch(() => {});

  await expect(journal.sendNew('second', 'summary')).rejects.toThrow(ApiError);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('sends nothing that it could not store', async () => {
  const { journal, sendRequest, storage } = createJournal();
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('Storage is full.'));

  await expect(journal.sendNew('input', 'summary')).rejects.toThrow('full');

  expect(sendRequest).not.toHaveBeenCalled();
});

it('keeps a later write when an earlier one is answered late', async () => {
  const { journal, sendRequest } = createJournal();
  sendRequest.mockRejectedValueOnce(new ApiError(null));
  await journal.sendNew('later', 'summary').catch(() => {});

  await journal.sendStored({
    idempotencyKey: 'earlier',
    input: 'earlier',
    summary: '',
  });

  expect(await journal.readUnconfirmed()).toMatchObject({ input: 'later' });
});
