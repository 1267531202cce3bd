import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusChip } from '../../components/StatusChip';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { getDisplayStatus, type DisplayedRequest } from '../../libs/queue/displayedRequest';
import { spacing } from '../../libs/theme/metrics';
import { formatAmount } from '../../libs/utils/formatAmount';
import { getAgreedAmount } from '../../libs/utils/getAgreedAmount';
import { needsAnswer } from '../../libs/utils/needsAnswer';

/** The status, category, title and amount. */
export function RequestHeadline({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation(['request', 'common']);
  const format = useAmountFormat(request.coupleId);
  const name = usePartnerName(request.coupleId);
  const agreedAmountMinor = getAgreedAmount(request);
  const status = getDisplayStatus(request);
  const pendingLabel = needsAnswer(request) ? t('needsAnswer') : t('waitingFor', { name });
  const statusLabel = status === 'pending' ? pendingLabel : t(`common:status.${status}`);
  useAnnouncement(statusLabel);

  return (
    <View>
      <View style={styles.statusRow}>
        <StatusChip status={status} label={statusLabel} />
        <AppText variant="footnote" color="textSecondary">
          {request.bought
            ? t('boughtIn', { category: request.categoryName })
            : request.categoryName}
        </AppText>
      </View>
      <AppText role="heading" variant="heading" selectable>
        {request.title}
      </AppText>
      <View style={styles.amountRow}>
        <AppText variant="largeTitle">{formatAmount(agreedAmountMinor, format)}</AppText>
        {agreedAmountMinor !== request.amountMinor && (
          <AppText variant="subhead" color="textSecondary">
            {t('originalAmount', { amount: formatAmount(request.amountMinor, format) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  amountRow: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
