import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { useIsLargeText } from '../../../libs/hooks/useIsLargeText';
import type { Tone } from '../../../libs/theme/colors';
import { spacing } from '../../../libs/theme/metrics';

interface OutcomePanelProps {
  tone: Tone;
  leading?: ReactNode;
  title: string;
  /** A partner's own words, shown in quotation marks. */
  note?: string | null;
  /** Shown if there is no `note`. */
  message?: string;
}

export function OutcomePanel({
  tone,
  leading,
  title,
  note,
  message,
}: OutcomePanelProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const text = note ? t('quotation', { text: note }) : message;
  return (
    <Panel tone={tone} style={styles.panel}>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="headline" color={tone} isTabular>
          {title}
        </AppText>
        {text !== undefined && <AppText selectable>{text}</AppText>}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
