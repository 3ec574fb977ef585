import type { CountLine } from '../../domain/counts';
import {
  submitCountSession,
  type CountSessionResult,
} from '../../http/generated';
import type { MutationDefinition } from '../definitions';
import { countList, createCountQuery } from './queries';

export interface CountPayload {
  id: string;
  /** `resultingQty` is the balance to show while the count is in the queue. */
  lines: Array<CountLine & { resultingQty: number }>;
}

export const submitCountMutation: MutationDefinition<
  CountPayload,
  CountSessionResult
> = {
  type: 'count.submit',
  invalidates: ['counts', 'products', 'reports'],
  getDependencies: ({ id }) => ({ writes: [`count:${id}`], requires: [] }),
  send: ({ id, lines }, { request, occurredAt }) =>
    submitCountSession({
      ...request,
      body: {
        id,
        occurredAt,
        lines: lines.map(({ productId, counted, countedAt }) => ({
          productId,
          counted,
          countedAt,
        })),
      },
    }),
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- `stockLevels` would double the cache entry.
  storeResult({ stockLevels, lines, ...summary }, cache) {
    cache.setData(createCountQuery(summary.id), { ...summary, lines });
    cache.storeListItem(countList, summary);
  },
  describe: ({ lines }, t, { formatQuantity }) => ({
    title: t('counts.syncTitle', { count: lines.length }),
    localText: lines
      .map(line => `${line.name}: ${formatQuantity(line.counted)}`)
      .join('\n'),
  }),
};
