import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/formatter';
import type { QueueEntry } from '../offline/mutation';
import type { MutationDescription } from './definitions';
import { getMutationDefinition } from './features';

export function describeMutation(
  entry: QueueEntry,
  t: TFunction,
  formatter: Formatter,
): MutationDescription {
  return getMutationDefinition(entry.type).describe(
    entry.payload,
    t,
    formatter,
    entry.problem?.current ?? undefined,
  );
}

export interface Reapplication {
  payload: unknown;
  /** True if it replaces somebody else's change; false if it is the same request again. */
  isOverwrite: boolean;
}

/** Returns how a failed mutation can be sent again, or null if the server could never take it. */
export function getReapplication({
  type,
  payload,
  problem,
}: QueueEntry): Reapplication | null {
  if (!problem?.current) {
    return { payload, isOverwrite: false };
  }
  const rebased = getMutationDefinition(type).rebase?.(
    payload,
    problem.current,
  );
  return rebased ? { payload: rebased, isOverwrite: true } : null;
}
