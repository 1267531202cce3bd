import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CategoryArt } from '../../components/CategoryArt';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../libs/theme/useTheme';
import type { PurchaseRequest } from '../../types/api.generated';

interface RequestPictureProps {
  request: PurchaseRequest;
  photoUri: string | null;
  height: number;
}

/** The picture behind the status bar. A photo opens full screen. */
export function RequestPicture({ request, photoUri, height }: RequestPictureProps): ReactElement {
  const { t } = useTranslation('request');
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const picture = (
    <CategoryArt
      categoryKey={request.categoryKey}
      photoUri={photoUri}
      height={height}
      paddingTop={topInset / 2}
    />
  );
  if (photoUri === null) {
    return picture;
  }
  return (
    <Touchable
      aria-label={t('openPhoto')}
      onPress={() => navigation.navigate('Photo', { request })}
    >
      {picture}
      <StatusBarScrim height={topInset * 2} />
    </Touchable>
  );
}

/** Keeps the status bar legible on any photo. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#scrim)" />
      </Svg>
    </View>
  );
}
