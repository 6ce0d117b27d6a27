import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Formats as `Today`, `Yesterday`, `Jan 5` or `Dec 30, 2025`. */
export function formatDay(dateTime: string): string {
  if (isToday(dateTime)) return 'Today';
  if (isYesterday(dateTime)) return 'Yesterday';
  return format(dateTime, isThisYear(dateTime) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats as `Friday, 6:15 PM`, with the clock format of the device's locale. */
export function formatWeekdayTime(dateTime: string): string {
  const date = new Date(dateTime);
  const time = date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${format(date, 'EEEE')}, ${time}`;
}
