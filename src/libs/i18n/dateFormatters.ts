import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { formatShortDuration } from './formatDuration';
import { i18n } from './i18n';

/** An ISO 8601 timestamp, milliseconds since the epoch, or a date. */
type DateInput = string | number | Date;

/** Every formatter uses the device's time zone. */
export interface DateFormatters {
  /** "Now", "12 min ago", "3 h ago", then as `formatDay`. */
  formatAge(date: DateInput, nowMs: number): string;
  /** "Jan 3", with the year unless it is the current one. */
  formatDate(date: DateInput): string;
  /** "Today", "Yesterday", then as `formatDate`. */
  formatDay(date: DateInput): string;
  /** As `formatDay` but never with the year, for a list under month headers. */
  formatDayInMonth(date: DateInput): string;
  /** "Today at 8:15 AM". */
  formatDayAndTime(date: DateInput): string;
  /** "10:41 AM" today, otherwise "Sat 9:41 AM". */
  formatDeadline(date: DateInput): string;
  /** "9:29 AM" today, "Tue" within a week, then as `formatDate`. */
  formatEventTime(date: DateInput): string;
  /** "January", with the year unless it is the current one. */
  formatMonth(date: DateInput): string;
}

export function createDateFormatters(locale: string): DateFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    // History groups by Gregorian month, so labels must not follow a locale's other calendar.
    const format = new Intl.DateTimeFormat(locale, { calendar: 'gregory', ...options });
    return date => format.format(new Date(date));
  }

  const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
  const formatWeekday = createFormatter({ weekday: 'short' });
  const formatWeekdayTime = createFormatter({
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  const formatMonthDay = createFormatter({ month: 'short', day: 'numeric' });
  const formatMonthDayYear = createFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
  const formatMonthName = createFormatter({ month: 'long' });
  const formatMonthYear = createFormatter({ month: 'long', year: 'numeric' });

  function formatDate(date: DateInput): string {
    return isThisYear(date) ? formatMonthDay(date) : formatMonthDayYear(date);
  }

  function formatDay(date: DateInput): string {
    return getRelativeDayName(date) ?? formatDate(date);
  }

  function formatAge(date: DateInput, nowMs: number): string {
    const ageMs = differenceInMilliseconds(nowMs, date);
    if (ageMs < millisecondsInMinute) {
      return i18n.t('time.now');
    }
    return ageMs < millisecondsInHour || isToday(date)
      ? i18n.t('time.ago', { duration: formatShortDuration(ageMs) })
      : formatDay(date);
  }

  function formatEventTime(date: DateInput): string {
    if (isToday(date)) {
      return formatTime(date);
    }
    return differenceInCalendarDays(Date.now(), date) < 7 ? formatWeekday(date) : formatDate(date);
  }

  return {
    formatAge,
    formatDate,
    formatDay,
    formatDayAndTime: date =>
      i18n.t('time.dayAtTime', { day: formatDay(date), time: formatTime(date) }),
    formatDayInMonth: date => getRelativeDayName(date) ?? formatMonthDay(date),
    formatDeadline: date => (isToday(date) ? formatTime(date) : formatWeekdayTime(date)),
    formatEventTime,
    formatMonth: date => (isThisYear(date) ? formatMonthName(date) : formatMonthYear(date)),
  };
}

function getRelativeDayName(date: DateInput): string | null {
  if (isToday(date)) {
    return i18n.t('time.today');
  }
  return isYesterday(date) ? i18n.t('time.yesterday') : null;
}
