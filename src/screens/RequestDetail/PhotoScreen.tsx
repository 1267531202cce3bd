import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { useBottomPadding } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { usePhotoUri } from '../../libs/queries/photos';
import { ColorSchemeContext } from '../../libs/theme/useTheme';
import type { ScreenProps } from '../../navigation/types';
import { PinchToZoom } from './PinchToZoom';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactElement {
  const { request } = route.params;
  const { t } = useTranslation('request');
  const marginBottom = useBottomPadding();
  const uri = usePhotoUri(request, 'full');
  return (
    <ColorSchemeContext value="dark">
      <Screen header={<Header title={request.title} onClose={navigation.goBack} />}>
        {uri !== null && (
          <PinchToZoom>
            <Image
              accessible
              accessibilityIgnoresInvertColors
              aria-label={t('photoLabel', { title: request.title })}
              resizeMode="contain"
              source={{ uri }}
              style={[styles.photo, { marginBottom }]}
            />
          </PinchToZoom>
        )}
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
