import {CLOSING_TIME, getTimeMs, OPENING_TIME} from './History';

function getLocalTime(now, daysAgo, timeOfDay) {
  return new Date(getTimeMs(new Date(now), daysAgo, timeOfDay));
}

test('a past day keeps its time of day', () => {
  expect(getLocalTime('2026-03-10T01:00', 2, '14:40')).toEqual(new Date('2026-03-08T14:40'));
});

test("today's closing time is never in the future", () => {
  expect(getLocalTime('2026-03-10T11:30', 0, CLOSING_TIME)).toEqual(new Date('2026-03-10T11:30'));
});

test("today's opening time stays in today just after midnight", () => {
  expect(getLocalTime('2026-03-10T00:05', 0, OPENING_TIME)).toEqual(new Date('2026-03-10T00:00'));
});
