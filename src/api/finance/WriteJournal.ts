import { v4 as createUuid } from 'uuid';
import { ApiError, getProblem } from '../../http/ApiError';
import { readJson, type KeyValueStorage } from '../../platform/storage';

export interface UnconfirmedWrite<Input> {
  idempotencyKey: string;
  input: Input;
  /** Names the write for the user, such as "$80.00 · Helen Park". */
  summary: string;
}

// The server answers these before it looks up the idempotency key.
const INCONCLUSIVE_STATUSES = [401, 429, 503];

/** True if `error` proves that the server has not applied the write. */
function isRefusal(error: unknown): boolean {
  const problem = getProblem(error);
  return (
    problem !== null &&
    problem.code !== 'gateway_error' &&
    !INCONCLUSIVE_STATUSES.includes(problem.status)
  );
}

/** Stores one write from before it is sent until the server has applied or refused it. */
export class WriteJournal<Input, Result> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
    private readonly sendRequest: (
      write: UnconfirmedWrite<Input>,
    ) => Promise<Result>,
  ) {}

  readUnconfirmed(): Promise<UnconfirmedWrite<Input> | null> {
    return readJson(this.storage, this.storageKey);
  }

  /** Sends nothing, and rejects as a connection error, while an earlier write is unconfirmed. */
  async sendNew(input: Input, summary: string): Promise<Result> {
    if (await this.readUnconfirmed()) {
      throw new ApiError(null);
    }
    const write = { idempotencyKey: createUuid(), input, summary };
    await this.storage.setItem(this.storageKey, JSON.stringify(write));
    return this.sendStored(write);
  }

  async sendStored(write: UnconfirmedWrite<Input>): Promise<Result> {
    try {
      const result = await this.sendRequest(write);
      await this.removeWrite(write);
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        await this.removeWrite(write);
      }
      throw error;
    }
  }

  private async removeWrite({
    idempotencyKey,
  }: UnconfirmedWrite<Input>): Promise<void> {
    // A late response to an earlier write must not remove its successor.
    if ((await this.readUnconfirmed())?.idempotencyKey === idempotencyKey) {
      await this.storage.removeMany([this.storageKey]);
    }
  }
}
