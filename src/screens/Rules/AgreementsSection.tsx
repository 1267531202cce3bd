import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgreementPanel } from '../../components/AgreementPanel';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { spacing } from '../../libs/theme/metrics';
import type { Agreement, RuleChange, Rules } from '../../types/api.generated';
import { PendingChangeChip } from './PendingChangeChip';

export function AgreementsSection({ rules }: { rules: Rules }): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'agreements' });
  const navigation = useNavigation();
  const additions = rules.pendingChanges.filter(ruleChange => ruleChange.kind === 'agreement_add');
  return (
    <View>
      <SectionHeader
        title={t('title')}
        accessory={
          <LinkButton
            label={t('add')}
            aria-label={t('addLabel')}
            onPress={() => navigation.navigate('AddAgreement')}
          />
        }
      />
      <View style={styles.list}>
        {rules.agreements.length + additions.length === 0 && (
          <AppText variant="subhead" color="textSecondary">
            {t('empty')}
          </AppText>
        )}
        {rules.agreements.map(agreement => (
          <ActiveAgreement
            key={agreement.id}
            agreement={agreement}
            removal={rules.pendingChanges.find(({ targetId }) => targetId === agreement.id)}
          />
        ))}
        {additions.map(addition => (
          <AgreementPanel key={addition.id} text={addition.newValue}>
            <PendingChangeChip ruleChange={addition} />
          </AgreementPanel>
        ))}
      </View>
    </View>
  );
}

interface ActiveAgreementProps {
  agreement: Agreement;
  removal: RuleChange | undefined;
}

function ActiveAgreement({ agreement, removal }: ActiveAgreementProps): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'agreements' });
  const navigation = useNavigation();
  const date = useDateFormatters().formatDate(agreement.createdAt);
  const { text, sourceRequestTitle: title } = agreement;
  return (
    <AgreementPanel
      text={text}
      accessory={
        !removal && (
          <IconButton
            icon="remove-circle-outline"
            iconSize={20}
            color="textSecondary"
            aria-label={t('removeLabel', { text })}
            onPress={() => navigation.navigate('RemoveAgreement', { agreement })}
          />
        )
      }
    >
      <AppText variant="footnote" color="textSecondary">
        {title === null ? date : t('source', { title, date })}
      </AppText>
      {removal && <PendingChangeChip ruleChange={removal} />}
    </AgreementPanel>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
