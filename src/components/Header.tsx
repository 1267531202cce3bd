import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../libs/theme/metrics';
import { LARGE_TEXT_SCALE } from '../libs/theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  onOpenSettings?: () => void;
}

/** Starts with a back or close button if given its handler, otherwise with the logo. */
export function Header({ title, onBack, onClose, onOpenSettings }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-back" aria-label={t('actions.back')} onPress={onBack} />
        )}
        {onClose && <IconButton icon="close" aria-label={t('actions.close')} onPress={onClose} />}
        {!onBack && !onClose && <Logo width={30} />}
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={LARGE_TEXT_SCALE}
            isCentered
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>
        {onOpenSettings && (
          <IconButton
            icon="settings-outline"
            color="textSecondary"
            aria-label={t('actions.settings')}
            onPress={onOpenSettings}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  side: { alignItems: 'center', width: sizes.touchTarget },
  title: { flex: 1 },
});
