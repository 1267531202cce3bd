import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestRow } from '../../components/RequestRow';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { useNow } from '../../libs/hooks/useNow';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { formatShortDuration } from '../../libs/i18n/formatDuration';
import { usePhotoUri } from '../../libs/queries/photos';
import { getDisplayStatus, type DisplayedRequest } from '../../libs/queue/displayedRequest';
import { formatAmount } from '../../libs/utils/formatAmount';

/** An open request that the viewer cannot answer with yes or no right now. */
export function WaitingRow({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const name = usePartnerName();
  const format = useAmountFormat();
  const { formatAge } = useDateFormatters();
  const photoUri = usePhotoUri(request, 'thumbnail');
  const nowMs = useNow();

  function getStatusLabel(): string {
    if (request.pauseUntil !== null) {
      const duration = formatShortDuration(Date.parse(request.pauseUntil) - nowMs);
      return t('status.paused', { duration });
    }
    if (!request.availableActions.includes('accept_compromise')) {
      return t('status.waitingFor', { name });
    }
    if (request.compromiseAmountMinor === null) {
      return t('status.suggestsCompromise', { name });
    }
    const amount = formatAmount(request.compromiseAmountMinor, format);
    return t('status.suggestsAmount', { name, amount });
  }

  return (
    <RequestRow
      title={request.title}
      amountText={formatAmount(request.amountMinor, format)}
      dateText={formatAge(request.createdAt, nowMs)}
      status={getDisplayStatus(request)}
      statusLabel={request.isSending ? undefined : getStatusLabel()}
      categoryKey={request.categoryKey}
      photoUri={photoUri}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
}
