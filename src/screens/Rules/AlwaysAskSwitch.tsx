import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useProposeRuleChange } from '../../libs/queries/ruleChanges';
import { sizes } from '../../libs/theme/metrics';
import type { Category, RuleChange } from '../../types/api.generated';
import { useProposedToast } from './useProposedToast';

interface AlwaysAskSwitchProps {
  category: Category;
  pendingChange: RuleChange | undefined;
}

/** Proposes the opposite value, or opens the proposal that already exists. */
export function AlwaysAskSwitch({ category, pendingChange }: AlwaysAskSwitchProps): ReactElement {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const showProposedToast = useProposedToast();
  const proposeRuleChange = useProposeRuleChange();

  function handlePress(): void {
    if (pendingChange) {
      navigation.navigate('RuleChange', { ruleChangeId: pendingChange.id });
      return;
    }
    proposeRuleChange.mutate(
      { kind: 'always_ask', payload: { categoryId: category.id, alwaysAsk: !category.alwaysAsk } },
      { onSuccess: showProposedToast, onError: showErrorToast },
    );
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('categories.switchLabel', { category: category.name })}
      aria-checked={category.alwaysAsk}
      disabled={proposeRuleChange.isPending}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <SwitchIndicator isOn={category.alwaysAsk} isDisabled={proposeRuleChange.isPending} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
