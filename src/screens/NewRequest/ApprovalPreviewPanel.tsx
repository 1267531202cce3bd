import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { fadeIn } from '../../libs/theme/animations';
import { radii, spacing } from '../../libs/theme/metrics';
import { formatAmount } from '../../libs/utils/formatAmount';
import type { Rules } from '../../types/api.generated';
import type { RequestFormControl } from './requestFormSchema';
import { useFormPreview } from './useFormPreview';

const askAppearance = { titleKey: 'needsAnswer', tone: 'pending', icon: 'chatbubbles' } as const;

const appearances = {
  incomplete: { titleKey: 'incomplete', tone: 'neutral', icon: 'options' },
  auto_approved: { titleKey: 'autoApproved', tone: 'approved', icon: 'flash' },
  always_ask: askAppearance,
  no_limit: askAppearance,
  over_limit: askAppearance,
  manual: askAppearance,
} as const;

interface ApprovalPreviewPanelProps {
  control: RequestFormControl;
  rules: Rules;
}

export function ApprovalPreviewPanel({ control, rules }: ApprovalPreviewPanelProps): ReactElement {
  const { t } = useTranslation('newRequest', { keyPrefix: 'preview' });
  const limit = formatAmount(rules.approvalLimitMinor, useAmountFormat());
  const { preview, isComplete, categoryName } = useFormPreview(control, rules);
  const { titleKey, tone, icon } = appearances[preview];
  const title = t(titleKey);
  const reason = t(`reasons.${preview}`, { limit, category: categoryName });
  useAnnouncement(isComplete ? `${title}. ${reason}` : null);

  return (
    <Animated.View key={preview} entering={fadeIn}>
      <Panel tone={tone} style={styles.panel}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.text}>
          <AppText variant="subheadStrong" color={tone}>
            {title}
          </AppText>
          <AppText variant="footnote" color={tone}>
            {reason}
          </AppText>
        </View>
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
