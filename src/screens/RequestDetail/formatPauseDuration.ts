import { i18n } from '../../libs/i18n/i18n';

const HOURS_PER_DAY = 24;

/** "1 hour", "1 day" or "3 days". */
export function formatPauseDuration(hours: number): string {
  return hours < HOURS_PER_DAY
    ? i18n.t('request:pause.hours', { count: hours })
    : i18n.t('request:pause.days', { count: hours / HOURS_PER_DAY });
}
