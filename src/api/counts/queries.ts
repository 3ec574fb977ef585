import {
  getCountSession,
  listCountSessions,
  type CountSessionDetail,
  type CountSessionSummary,
} from '../../http/generated';
import type { ListDefinition, ListFilter, StoreQuery } from '../definitions';

/** Newest first. */
export const countList: ListDefinition<CountSessionSummary, ListFilter> = {
  key: ['counts', 'list'],
  fetchPage: (request, query) => listCountSessions({ ...request, query }),
  createPredicate: () => () => true,
  compareItems: (first, second) =>
    Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
};

export function createCountQuery(
  countId: string,
): StoreQuery<CountSessionDetail> {
  return {
    key: ['counts', 'detail', countId],
    fetch: request =>
      getCountSession({ ...request, path: { count_session_id: countId } }),
  };
}
