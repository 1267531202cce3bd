import { useTranslation } from 'react-i18next';

import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { useToast } from '../../libs/hooks/useToast';

/** Returns a function that tells the user that their proposal now waits for the partner. */
export function useProposedToast(): () => void {
  const { t } = useTranslation('rules');
  const name = usePartnerName();
  const { showToast } = useToast();
  return () => showToast({ message: t('proposed', { name }), tone: 'success' });
}
