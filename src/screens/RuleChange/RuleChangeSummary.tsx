import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgreementPanel } from '../../components/AgreementPanel';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useCouple } from '../../libs/hooks/useCouple';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { useIsShortWindow } from '../../libs/hooks/useIsShortWindow';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { spacing } from '../../libs/theme/metrics';
import type { RuleChange } from '../../types/api.generated';
import { ValueComparison } from './ValueComparison';

/** The proposer, the old and new value, and the outcome. */
export function RuleChangeSummary({ ruleChange }: { ruleChange: RuleChange }): ReactElement {
  const { kind, label, status } = ruleChange;
  const { t } = useTranslation('rules');
  const { viewer } = useCouple(ruleChange.coupleId);
  const name = usePartnerName(ruleChange.coupleId);
  const { formatDayAndTime } = useDateFormatters();
  const isShortWindow = useIsShortWindow();
  const isProposer = ruleChange.proposerId === viewer.id;
  const isAgreement = kind === 'agreement_add' || kind === 'agreement_remove';

  const proposal = t(`kinds.${kind}.proposal`, { label });
  const partnerHeadline = t(
    status === 'pending' ? 'change.partnerProposes' : 'change.partnerProposed',
    { name, proposal },
  );
  const outcome = status === 'pending' ? null : t(`change.outcomes.${status}`);
  useAnnouncement(outcome);

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        {!isShortWindow && (
          <Avatar name={isProposer ? viewer.displayName : name} isViewer={isProposer} size={64} />
        )}
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {isProposer ? t('change.viewerProposed', { proposal }) : partnerHeadline}
        </AppText>
        <AppText variant="subhead" color="textSecondary">
          {formatDayAndTime(ruleChange.createdAt)}
        </AppText>
      </View>
      {isAgreement && label !== null && <AgreementPanel text={label} />}
      <ValueComparison ruleChange={ruleChange} />
      {outcome === null ? (
        <AppText variant="subhead" color="textSecondary" isCentered>
          {isProposer
            ? t('change.explanationForProposer', { name })
            : t('change.explanationForResponder')}
        </AppText>
      ) : (
        <AppText variant="headline" color={status === 'confirmed' ? 'approved' : 'text'} isCentered>
          {outcome}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.screen, paddingTop: spacing.lg },
  headline: { alignItems: 'center', gap: spacing.sm },
  title: { alignSelf: 'stretch' },
});
