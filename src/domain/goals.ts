import type { GoalRead } from '../http/generated';

export type GoalFigures = Pick<
  GoalRead,
  | 'targetCents'
  | 'achievedCents'
  | 'progressPct'
  | 'expectedCents'
  | 'projectedCents'
  | 'requiredDailyCents'
>;

export type GoalPace = 'upcoming' | 'reached' | 'missed' | 'onPace' | 'behind';

export function getGoalPace(goal: GoalFigures): GoalPace {
  if (goal.achievedCents >= goal.targetCents) {
    return 'reached';
  }
  // The server has no projection before the month, and no daily requirement after it.
  if (goal.projectedCents === null) {
    return 'upcoming';
  }
  if (goal.requiredDailyCents === null) {
    return 'missed';
  }
  return goal.achievedCents >= goal.expectedCents ? 'onPace' : 'behind';
}

/** Adds up the goals of several stores. `goals` must not be empty. `progressPct` is rounded down, as on the server. */
export function combineGoals(goals: GoalFigures[]): GoalFigures {
  const sumField = (field: keyof GoalFigures): number =>
    goals.reduce((total, goal) => total + (goal[field] ?? 0), 0);
  const sumNullableField = (field: keyof GoalFigures): number | null =>
    goals.every(goal => goal[field] === null) ? null : sumField(field);
  const targetCents = sumField('targetCents');
  const achievedCents = sumField('achievedCents');
  return {
    targetCents,
    achievedCents,
    progressPct: Number(
      (BigInt(Math.max(achievedCents, 0)) * 100n) / BigInt(targetCents),
    ),
    expectedCents: sumField('expectedCents'),
    projectedCents: sumNullableField('projectedCents'),
    requiredDailyCents: sumNullableField('requiredDailyCents'),
  };
}
