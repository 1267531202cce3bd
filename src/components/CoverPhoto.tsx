import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

/** Covers its parent, whose own content shows until the photo has loaded. */
export function CoverPhoto({ uri }: { uri?: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!uri) {
    return null;
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      aria-label={t('photo')}
      resizeMode="cover"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
