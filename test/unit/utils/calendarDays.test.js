import { countCalendarDays } from '../../../src/utils/calendarDays';

test.each([
  ['2026-03-10T00:00', '2026-03-10T23:59', 0],
  ['2026-03-09T23:59', '2026-03-10T00:00', 1],
  ['2025-12-31T12:00', '2026-01-01T08:00', 1],
  ['2025-03-10T12:00', '2026-03-10T12:00', 365],
  ['2026-03-11T08:00', '2026-03-10T12:00', -1],
])('countCalendarDays from %s to %s local time is %i', (start, end, expectedCount) => {
  expect(countCalendarDays(new Date(start), new Date(end))).toBe(expectedCount);
});
