import { upsertById } from '../../domain/collections';
import {
  deleteGoal,
  setGoal,
  type GoalCreate,
  type GoalRead,
} from '../../http/generated';
import type { OnlineWrite } from '../useOnlineWrite';
import { createGoalsQuery } from './queries';

export const setGoalWrite: OnlineWrite<GoalCreate, GoalRead> = {
  invalidates: ['goals', 'reports'],
  send: (body, request) => setGoal({ ...request, body }),
  storeResult(goal, cache) {
    const query = createGoalsQuery(goal.month);
    cache.setData(query, upsertById(cache.getData(query) ?? [], goal));
  },
};

export const deleteGoalWrite: OnlineWrite<string, unknown> = {
  invalidates: ['goals', 'reports'],
  send: (goalId, request) =>
    deleteGoal({ ...request, path: { goal_id: goalId } }),
};
