import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

/** Returns "0:05", "12:34" or "1:02:03". Fractions of a second are dropped. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatDay(date: Date | string, now: Date): string {
  if (isSameDay(date, now)) {
    return 'Today';
  }
  if (isSameDay(date, subDays(now, 1))) {
    return 'Yesterday';
  }
  return format(date, isSameYear(date, now) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

// Intl follows the device's 12-hour or 24-hour convention.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatTimeOfDay(date: Date | string): string {
  return timeFormat.format(new Date(date));
}
