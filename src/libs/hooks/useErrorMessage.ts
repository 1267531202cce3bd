import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode, getRetryAfterSeconds, type FailureCode } from '../../services/apiError';

/** Returns a function that gives the user's text for any failure. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    error => {
      const code = getFailureCode(error);
      const waitMinutes = Math.ceil(getRetryAfterSeconds(error) / 60);
      if (code !== 'rate_limited' || waitMinutes === 0) {
        return translateFailureCode(t, code);
      }
      return waitMinutes < 60
        ? t('waitMinutes', { count: waitMinutes })
        : t('waitHours', { count: Math.ceil(waitMinutes / 60) });
    },
    [t],
  );
}

/** `code` may come from a newer server, so one without a text gets the general message. */
export function translateFailureCode(t: TFunction<'errors'>, code: string): string {
  return t([`codes.${code as FailureCode}`, 'codes.unknown']);
}
