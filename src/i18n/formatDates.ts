import type { TFunction } from 'i18next';
import { countLocalDaysBetween, MS_PER_MINUTE } from '../domain/dates';

// Dates follow the device's locale and time zone.

/** "Today", "Yesterday" or "Thursday, December 31", with the year when it is not the current one. */
export function formatDay(t: TFunction, time: number, currentTime: number): string {
  const dayCount = countLocalDaysBetween(time, currentTime);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  const date = new Date(time);
  const isCurrentYear = date.getFullYear() === new Date(currentTime).getFullYear();
  return date.toLocaleDateString(undefined, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

export function formatShortDate(time: number): string {
  return new Date(time).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

export function formatTimeOfDay(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "just now", "5 min ago", "3 hours ago", or a date. */
export function formatElapsedTime(t: TFunction, time: number, currentTime: number): string {
  const minuteCount = Math.floor((currentTime - time) / MS_PER_MINUTE);
  if (minuteCount < 1) return t('common.justNow');
  if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount });
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? t('common.hoursAgo', { count: hourCount }) : formatShortDate(time);
}

/** "0:42". */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** The local date as "2027-01-10", for a file name. */
export function formatIsoDate(time: number): string {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
