import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { usePendingChangeLabel, useRuleChangeText } from '../../libs/hooks/useRuleChangeText';
import { sizes, spacing } from '../../libs/theme/metrics';
import type { RuleChange } from '../../types/api.generated';

/** Marks the value that a pending change would affect, and opens that change. */
export function PendingChangeChip({ ruleChange }: { ruleChange: RuleChange }): ReactElement {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const { summary } = useRuleChangeText(ruleChange);
  const label = t(`kinds.${ruleChange.kind}.chip`, { status: usePendingChangeLabel(ruleChange) });
  return (
    <Touchable
      aria-label={`${summary}, ${label}`}
      onPress={() => navigation.navigate('RuleChange', { ruleChangeId: ruleChange.id })}
      style={styles.touchTarget}
    >
      <StatusChip status="pending" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    marginVertical: -spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
