import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { sizes, spacing } from '../../libs/theme/metrics';
import { outcomes, type Outcome } from './buildHistoryFilters';

interface OutcomeTabsProps {
  selectedOutcome: Outcome;
  onSelect: (outcome: Outcome) => void;
}

export function OutcomeTabs({ selectedOutcome, onSelect }: OutcomeTabsProps): ReactElement {
  const { t } = useTranslation('history', { keyPrefix: 'outcomes' });
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t('label')}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {outcomes.map(outcome => {
        const isSelected = outcome === selectedOutcome;
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-label={t(outcome)}
            aria-selected={isSelected}
            onPress={() => onSelect(outcome)}
            style={styles.tab}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <AppText variant="subheadMedium" color={isSelected ? 'link' : 'textSecondary'}>
                {t(outcome)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: { borderBottomColor: colors.border, borderBottomWidth: 1, flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  tab: { alignItems: 'center', minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: {
    borderBottomColor: colors.transparent,
    borderBottomWidth: 3,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  selectedLabel: { borderBottomColor: colors.accent },
}));
