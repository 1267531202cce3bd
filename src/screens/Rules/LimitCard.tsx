import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { usePendingChangeLabel } from '../../libs/hooks/useRuleChangeText';
import { useSession } from '../../libs/hooks/useSession';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { spacing } from '../../libs/theme/metrics';
import { formatAmount } from '../../libs/utils/formatAmount';
import type { LimitChange, Rules } from '../../types/api.generated';

export function LimitCard({ rules }: { rules: Rules }): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'limit' });
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useAmountFormat();
  const hasLimit = rules.approvalLimitMinor > 0;
  const pendingChange = rules.pendingChanges.find(ruleChange => ruleChange.kind === 'limit');
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.row}>
          <View style={hasLimit ? styles.amountColumn : styles.wideColumn}>
            <AppText variant="footnote" color="textSecondary">
              {t('label')}
            </AppText>
            <AppText variant={hasLimit ? 'largeTitle' : 'heading'}>
              {hasLimit ? formatAmount(rules.approvalLimitMinor, format) : t('none')}
            </AppText>
          </View>
          <Button
            variant="soft"
            label={t('change')}
            aria-label={t('changeLabel')}
            onPress={() => navigation.navigate('ChangeLimit')}
          />
        </View>
        <AppText variant="footnote" color="textSecondary">
          {hasLimit ? t('description') : t('noneDescription')}
        </AppText>
      </View>
      {pendingChange && <PendingLimit ruleChange={pendingChange} />}
    </Card>
  );
}

function PendingLimit({ ruleChange }: { ruleChange: LimitChange }): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'limit' });
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const name = usePartnerName();
  const format = useAmountFormat();
  const statusLabel = usePendingChangeLabel(ruleChange);
  const value =
    ruleChange.newValue > 0 ? formatAmount(ruleChange.newValue, format) : t('alwaysAsking');
  const text = t(ruleChange.proposerId === userId ? 'viewerProposed' : 'partnerProposes', {
    name,
    value,
  });
  return (
    <Touchable
      aria-label={`${text}, ${statusLabel}`}
      onPress={() => navigation.navigate('RuleChange', { ruleChangeId: ruleChange.id })}
      style={[styles.row, styles.pending]}
    >
      <AppText variant="subheadStrong" color="pending" style={styles.wideColumn}>
        {text}
      </AppText>
      <View style={styles.status}>
        <AppText variant="footnoteStrong" color="pending" style={styles.statusLabel}>
          {statusLabel}
        </AppText>
        <Icon name="chevron-forward" size={16} color="pending" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.xs, padding: spacing.lg },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  wideColumn: { flexBasis: 140, flexGrow: 1 },
  amountColumn: { flexGrow: 1, maxWidth: '100%' },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  statusLabel: { flexShrink: 1 },
  pending: {
    backgroundColor: colors.pendingTint,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
