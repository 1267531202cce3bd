import { useTranslation } from 'react-i18next';

import { useSession } from '../../libs/hooks/useSession';
import type { PurchaseRequest } from '../../types/api.generated';

/** The responder usually asks, and the requester usually replies. */
export function useQuestionTitle(request: PurchaseRequest): string {
  const { t } = useTranslation('request');
  return request.requesterId === useSession().userId ? t('question.reply') : t('question.ask');
}
