export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Numbers the device's calendar days, so that a 23-hour or 25-hour day still counts as one. */
function getLocalDayNumber(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

export function countLocalDaysBetween(earlierTime: number, laterTime: number): number {
  return getLocalDayNumber(laterTime) - getLocalDayNumber(earlierTime);
}

export function isSameLocalDay(firstTime: number, secondTime: number): boolean {
  return countLocalDaysBetween(firstTime, secondTime) === 0;
}

/** The same local time of day, `dayCount` calendar days earlier. */
export function subtractLocalDays(time: number, dayCount: number): number {
  const date = new Date(time);
  return date.setDate(date.getDate() - dayCount);
}
