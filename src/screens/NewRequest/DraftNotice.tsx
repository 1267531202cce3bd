import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import { Panel } from '../../components/Panel';
import { radii, spacing } from '../../libs/theme/metrics';

/** Unlike a `Banner`, only its button is pressable, because the action discards typed text. */
export function DraftNotice({ onStartOver }: { onStartOver: () => void }): ReactElement {
  const { t } = useTranslation('newRequest');
  return (
    <Panel style={styles.panel}>
      <AppText variant="footnote" style={styles.message}>
        {t('draftRestored')}
      </AppText>
      <LinkButton label={t('startOver')} onPress={onStartOver} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: radii.tile,
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.xs,
  },
  message: { flexBasis: 140, flexGrow: 1 },
});
