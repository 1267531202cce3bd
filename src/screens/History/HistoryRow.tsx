import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestRow } from '../../components/RequestRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { usePhotoUri } from '../../libs/queries/photos';
import { getDisplayStatus, type DisplayedRequest } from '../../libs/queue/displayedRequest';
import { formatAmount } from '../../libs/utils/formatAmount';
import { getAgreedAmount } from '../../libs/utils/getAgreedAmount';

interface HistoryRowProps {
  request: DisplayedRequest;
  isFirstOfMonth: boolean;
}

/** A closed request, below its month's header if it is the first of that month. */
export const HistoryRow = memo(({ request, isFirstOfMonth }: HistoryRowProps): ReactElement => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const format = useAmountFormat(request.coupleId);
  const { formatDayInMonth, formatMonth } = useDateFormatters();
  const photoUri = usePhotoUri(request, 'thumbnail');
  const closedAt = request.closedAt ?? request.updatedAt;
  const date = formatDayInMonth(closedAt);
  return (
    <>
      {isFirstOfMonth && <SectionHeader title={formatMonth(closedAt)} />}
      <RequestRow
        title={request.title}
        amountText={formatAmount(getAgreedAmount(request), format)}
        dateText={request.bought ? t('bought', { date }) : date}
        status={getDisplayStatus(request)}
        categoryKey={request.categoryKey}
        photoUri={photoUri}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    </>
  );
});
