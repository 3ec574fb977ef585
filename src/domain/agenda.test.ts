import { buildAppointment } from '../../dev/fakes/api/routes/agenda';
import {
  createTimeRange,
  findCurrentVisit,
  findOverlappingVisits,
  findUpcomingVisit,
  getWeekStart,
  type Visit,
} from './agenda';

const TODAY = '2027-01-12';
const USER_ID = buildAppointment().userId;

function buildVisit(fields: Partial<Visit> = {}): Visit {
  return { ...buildAppointment(), day: TODAY, ...fields };
}

it.each([
  ['2027-01-10', '2027-01-10'],
  ['2027-01-16', '2027-01-10'],
  ['2027-01-01', '2026-12-27'],
])('the week of %s starts on %s', (day, weekStart) => {
  expect(getWeekStart(day)).toBe(weekStart);
});

describe('findCurrentVisit', () => {
  it('prefers a checked-in visit to an earlier scheduled one', () => {
    const visits = [
      buildVisit(),
      buildVisit({ id: 'in-progress', status: 'checked_in' }),
    ];
    expect(findCurrentVisit(visits, USER_ID, TODAY)?.id).toBe('in-progress');
  });

  it.each([{ userId: 'other-user' }, { day: '2027-01-11' }])(
    'skips a visit with %j',
    fields => {
      expect(
        findCurrentVisit([buildVisit(fields)], USER_ID, TODAY),
      ).toBeUndefined();
    },
  );
});

it('findUpcomingVisit skips a visit that has ended', () => {
  const visit = buildVisit();
  expect(findUpcomingVisit([visit], new Date(visit.endAt))).toBeUndefined();
});

describe('findOverlappingVisits', () => {
  const slot = {
    ...createTimeRange('2027-01-12T14:30:00Z', 60),
    userId: USER_ID,
    excludeId: 'moved',
  };

  it('finds a visit that shares part of the slot', () => {
    expect(findOverlappingVisits([buildVisit()], slot)).toHaveLength(1);
  });

  it.each<Partial<Visit>>([
    { endAt: slot.startAt },
    { userId: 'other-user' },
    { status: 'cancelled' },
    { id: 'moved' },
  ])('skips a visit with %j', fields => {
    expect(findOverlappingVisits([buildVisit(fields)], slot)).toEqual([]);
  });
});
