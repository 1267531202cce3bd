import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { i18n } from './i18n';

/** "21 h 04 min" or "52 min". Rounds up, so that a running countdown never shows zero. */
export function formatCountdown(remainingMs: number): string {
  const totalMinutes = Math.max(Math.ceil(remainingMs / millisecondsInMinute), 0);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return hours === 0
    ? i18n.t('time.minutes', { minutes })
    : i18n.t('time.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** "21 h" or "52 min": the largest unit only, and at least one minute. */
export function formatShortDuration(durationMs: number): string {
  const minutes = Math.max(Math.round(durationMs / millisecondsInMinute), 1);
  return minutes < minutesInHour
    ? i18n.t('time.minutes', { minutes })
    : i18n.t('time.hours', { hours: Math.floor(minutes / minutesInHour) });
}
