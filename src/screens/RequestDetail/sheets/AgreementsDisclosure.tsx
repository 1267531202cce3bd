import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgreementPanel } from '../../../components/AgreementPanel';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useRules } from '../../../libs/queries/rules';
import { sizes, spacing } from '../../../libs/theme/metrics';

/** A collapsible list of the written agreements. Renders nothing if there are none. */
export function AgreementsDisclosure(): ReactElement | null {
  const { t } = useTranslation('request');
  const agreements = useRules().data?.agreements ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (agreements.length === 0) {
    return null;
  }
  const label = t('respond.agreements', { total: agreements.length });
  return (
    <View style={styles.list}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="bookmark-outline" size={18} color="link" />
        <AppText variant="subheadStrong" color="link" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="link" />
      </Touchable>
      {isExpanded && agreements.map(({ id, text }) => <AgreementPanel key={id} text={text} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: -spacing.md },
  toggle: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
