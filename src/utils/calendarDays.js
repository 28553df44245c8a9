const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

function getLocalDayIndex(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_DURATION_MS;
}

/** Returns the count of local midnights from `startDate` to `endDate`; negative if `endDate` is on an earlier day. */
export function countCalendarDays(startDate, endDate) {
  return getLocalDayIndex(endDate) - getLocalDayIndex(startDate);
}
