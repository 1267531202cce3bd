import { useTranslation } from 'react-i18next';

import { useCouple } from './useCouple';

/** Returns the partner's name in the current couple, or in the past one with `coupleId`. */
export function usePartnerName(coupleId?: string): string {
  const { t } = useTranslation();
  return useCouple(coupleId).partner?.displayName ?? t('unknownPartner');
}
