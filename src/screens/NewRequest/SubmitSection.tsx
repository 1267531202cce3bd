import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { fadeIn } from '../../libs/theme/animations';
import { radii, spacing } from '../../libs/theme/metrics';
import { formatAmount } from '../../libs/utils/formatAmount';
import { getActiveCategories } from '../../libs/utils/getActiveCategories';
import { getApprovalPreview } from '../../libs/utils/getApprovalPreview';
import { parseAmount } from '../../libs/utils/parseAmount';
import type { Rules } from '../../types/api.generated';
import type { RequestFormControl } from './requestFormSchema';

const askAppearance = { titleKey: 'needsAnswer', tone: 'pending', icon: 'chatbubbles' } as const;

const appearances = {
  incomplete: { titleKey: 'incomplete', tone: 'neutral', icon: 'options' },
  auto_approved: { titleKey: 'autoApproved', tone: 'approved', icon: 'flash' },
  always_ask: askAppearance,
  no_limit: askAppearance,
  over_limit: askAppearance,
  manual: askAppearance,
} as const;

interface SubmitSectionProps {
  control: RequestFormControl;
  rules: Rules;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** The live preview of what the shared rules will decide, and the button that sends the request. */
export function SubmitSection({
  control,
  rules,
  isSubmitting,
  onSubmit,
}: SubmitSectionProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const name = usePartnerName();
  const format = useAmountFormat();
  const [amount, categoryId, manual] = useWatch({
    control,
    name: ['amount', 'categoryId', 'manual'],
  });

  const { amountMinor } = parseAmount(amount, format);
  const category = getActiveCategories(rules).find(({ id }) => id === categoryId);
  const prediction = getApprovalPreview({
    amountMinor: amountMinor ?? 0,
    approvalLimitMinor: rules.approvalLimitMinor,
    alwaysAsk: category?.alwaysAsk ?? false,
    manual,
  });
  // One reason to ask is enough, but auto-approval is certain only once both fields are filled.
  const isComplete = amountMinor !== undefined && category !== undefined;
  const preview = prediction === 'auto_approved' && !isComplete ? 'incomplete' : prediction;

  const { titleKey, tone, icon } = appearances[preview];
  const title = t(`preview.${titleKey}`);
  const reason = t(`preview.reasons.${preview}`, {
    limit: formatAmount(rules.approvalLimitMinor, format),
    category: category?.name,
  });
  useAnnouncement(isComplete ? `${title}. ${reason}` : null);

  return (
    <>
      <Animated.View key={preview} entering={fadeIn}>
        <Panel tone={tone} style={styles.preview}>
          <Icon name={icon} size={22} color={tone} />
          <View style={styles.previewText}>
            <AppText variant="subheadStrong" color={tone}>
              {title}
            </AppText>
            <AppText variant="footnote" color={tone}>
              {reason}
            </AppText>
          </View>
        </Panel>
      </Animated.View>
      <Button
        label={preview === 'auto_approved' ? t('inform', { name }) : t('ask', { name })}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
  },
  previewText: { flex: 1 },
});
