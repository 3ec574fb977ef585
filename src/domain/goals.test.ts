import { buildGoal } from '../../dev/fakes/api/routes/reports';
import { combineGoals, getGoalPace } from './goals';

describe('getGoalPace', () => {
  it.each([
    ['behind', { achievedCents: 99_999 }],
    ['onPace', { achievedCents: 100_000 }],
    ['reached', { achievedCents: 310_000, requiredDailyCents: null }],
    ['missed', { achievedCents: 309_999, requiredDailyCents: null }],
    ['upcoming', { expectedCents: 0, projectedCents: null }],
  ])('returns %s for %j', (expectedPace, fields) => {
    expect(getGoalPace(buildGoal(fields))).toBe(expectedPace);
  });
});

describe('combineGoals', () => {
  it('rounds the combined progress down', () => {
    const goals = [
      buildGoal({ achievedCents: 310_000 }),
      buildGoal({ achievedCents: 309_999 }),
    ];
    expect(combineGoals(goals).progressPct).toBe(99);
  });

  it('has no progress when voids exceed sales', () => {
    expect(
      combineGoals([buildGoal({ achievedCents: -50_000 })]).progressPct,
    ).toBe(0);
  });

  it('has no daily requirement once the month has ended in every store', () => {
    const endedGoal = buildGoal({ requiredDailyCents: null });
    expect(combineGoals([endedGoal, endedGoal]).requiredDailyCents).toBeNull();
  });
});
