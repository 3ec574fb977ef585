import ruleCases from '../../rule-cases.json';
import {
  calculateMinutes,
  exceedsLimit,
  formatElapsedTime,
  resolveInterruption,
} from './stopwatch';

it.each(ruleCases.stopwatchDurations)(
  'counts $minutes minutes from $startedAt to $endedAt',
  ruleCase => {
    const { startedAt, endedAt } = ruleCase;

    expect(calculateMinutes(startedAt, endedAt)).toBe(ruleCase.minutes);
    expect(exceedsLimit(startedAt, endedAt)).toBe(ruleCase.exceedsLimit);
  },
);

it.each(ruleCases.stopwatchInterruptions)(
  'ends an entry at $endedAt when the next starts at $nextStartedAt',
  ({ startedAt, nextStartedAt, endedAt, needsReview }) => {
    const interruption = resolveInterruption(startedAt, nextStartedAt);

    expect(new Date(interruption.endedAt)).toEqual(new Date(endedAt));
    expect(interruption.needsReview).toBe(needsReview);
  },
);

it.each([
  [-5000, '00:00:00'],
  [2_537_900, '00:42:17'],
  [90_061_000, '25:01:01'],
])('formats %d ms as %s', (elapsedMs, text) => {
  expect(formatElapsedTime(elapsedMs)).toBe(text);
});
