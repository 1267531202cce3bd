import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { useAmountFormat } from '../../../libs/hooks/useAmountFormat';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { useSession } from '../../../libs/hooks/useSession';
import { spacing } from '../../../libs/theme/metrics';
import { formatAmount } from '../../../libs/utils/formatAmount';
import type { PurchaseRequest } from '../../../types/api.generated';

export function CompromisePanel({ request }: { request: PurchaseRequest }): ReactElement {
  const { t } = useTranslation('request', { keyPrefix: 'outcome' });
  const { userId } = useSession();
  const name = usePartnerName(request.coupleId);
  const format = useAmountFormat(request.coupleId);
  return (
    <Panel tone="compromise">
      <View style={styles.headline}>
        <AppText variant="bodyStrong" color="compromise" style={styles.author}>
          {request.requesterId === userId ? t('partnerSuggests', { name }) : t('viewerSuggested')}
        </AppText>
        {request.compromiseAmountMinor !== null && (
          <AppText variant="heading" color="compromise">
            {formatAmount(request.compromiseAmountMinor, format)}
          </AppText>
        )}
      </View>
      <AppText selectable>{request.compromiseNote}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  headline: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.sm,
  },
  author: { flexGrow: 1, flexShrink: 1 },
});
