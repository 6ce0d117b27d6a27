import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

// Shared, because constructing a formatter costs far more than formatting with it.
const MONTH_DAY_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const FULL_DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const WEEKDAY_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats as `Today`, `Yesterday`, `Jan 5` or `Dec 30, 2025`, with dates in the device's locale. */
export function formatDay(dateTime: string): string {
  const date = new Date(dateTime);
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return (isThisYear(date) ? MONTH_DAY_FORMAT : FULL_DATE_FORMAT).format(date);
}

/** Formats as `Friday 6:15 PM`, in the device's locale. */
export function formatWeekdayTime(dateTime: string): string {
  return WEEKDAY_TIME_FORMAT.format(new Date(dateTime));
}
