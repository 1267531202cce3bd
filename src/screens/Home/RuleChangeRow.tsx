import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { usePendingChangeLabel, useRuleChangeText } from '../../libs/hooks/useRuleChangeText';
import type { IconName } from '../../libs/theme/icons';
import { sizes, spacing } from '../../libs/theme/metrics';
import type { RuleChange } from '../../types/api.generated';

const icons: Record<RuleChange['kind'], IconName> = {
  limit: 'options',
  always_ask: 'toggle',
  agreement_add: 'bookmark',
  agreement_remove: 'bookmark-outline',
  category_add: 'pricetag',
  category_archive: 'archive',
};

export function RuleChangeRow({ ruleChange }: { ruleChange: RuleChange }): ReactElement {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const title = t(`kinds.${ruleChange.kind}.title`);
  const { summary } = useRuleChangeText(ruleChange);
  const statusLabel = usePendingChangeLabel(ruleChange);
  return (
    <Touchable
      aria-label={[title, summary, statusLabel].join(', ')}
      onPress={() => navigation.navigate('RuleChange', { ruleChangeId: ruleChange.id })}
      style={styles.row}
    >
      <IconBadge icon={icons[ruleChange.kind]} tone="pending" size={sizes.thumbnail} shape="tile" />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
        <StatusChip status="pending" label={statusLabel} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  text: { flexBasis: 145, flexGrow: 1, flexShrink: 1 },
});
