import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useRuleChangeText } from '../../libs/hooks/useRuleChangeText';
import type { Tone } from '../../libs/theme/colors';
import { spacing } from '../../libs/theme/metrics';
import type { RuleChange, RuleChangeStatus } from '../../types/api.generated';

// A longer value does not fit half of a narrow phone at the title size.
const MAX_TITLE_LENGTH = 7;

const newValueTones: Record<RuleChangeStatus, Tone> = {
  pending: 'pending',
  confirmed: 'approved',
  declined: 'neutral',
  superseded: 'neutral',
  withdrawn: 'neutral',
};

export function ValueComparison({ ruleChange }: { ruleChange: RuleChange }): ReactElement {
  const { status } = ruleChange;
  const { t } = useTranslation('rules', { keyPrefix: 'change' });
  const { oldText, newText } = useRuleChangeText(ruleChange);
  const tone = newValueTones[status];
  const variant =
    Math.max(oldText.length, newText.length) > MAX_TITLE_LENGTH ? 'headline' : 'title';
  // The values only just fit side by side, so any enlarged text size stacks them.
  const isStacked = useWindowDimensions().fontScale > 1;
  return (
    <View style={[styles.comparison, !isStacked && styles.row]}>
      <Panel accessible style={[styles.panel, !isStacked && styles.column]}>
        <AppText variant="footnote" color="textSecondary">
          {status === 'pending' ? t('now') : t('before')}
        </AppText>
        <AppText variant={variant} color="textSecondary" isCentered>
          {oldText}
        </AppText>
      </Panel>
      <View style={styles.arrow}>
        <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} color="textSecondary" />
      </View>
      <Panel accessible tone={tone} style={[styles.panel, !isStacked && styles.column]}>
        <AppText variant="footnote" color={tone}>
          {status === 'confirmed' ? t('confirmedValue') : t('proposedValue')}
        </AppText>
        <AppText variant={variant} color={tone} isCentered>
          {newText}
        </AppText>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  panel: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.screen,
  },
  arrow: { alignSelf: 'center' },
});
