import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { CategoryArt } from '../../components/CategoryArt';
import { Icon } from '../../components/Icon';
import { useIsShortWindow } from '../../libs/hooks/useIsShortWindow';
import { palettes } from '../../libs/theme/colors';
import { radii, spacing } from '../../libs/theme/metrics';
import { ColorSchemeContext } from '../../libs/theme/useTheme';

/** A request and its answer, in the light scheme, in front of two overlapping rings. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'welcome.illustration' });
  const marginTop = useSafeAreaInsets().top;
  const isShortWindow = useIsShortWindow();
  return (
    <View aria-hidden style={[styles.container, { marginTop }]}>
      <View style={[styles.drawing, isShortWindow && styles.smallDrawing]}>
        <Rings />
        <ColorSchemeContext value="light">
          <View style={styles.card}>
            <CategoryArt categoryKey="home" height={140} />
            <View style={styles.cardText}>
              <AppText variant="bodyStrong" allowFontScaling={false}>
                {t('title')}
              </AppText>
              <AppText variant="title" allowFontScaling={false}>
                {t('amount')}
              </AppText>
            </View>
          </View>
          <View style={styles.answer}>
            <Icon name="checkmark-circle" size={22} color="approved" />
            <AppText variant="bodyStrong" color="approved" allowFontScaling={false}>
              {t('answer')}
            </AppText>
          </View>
        </ColorSchemeContext>
      </View>
    </View>
  );
}

function Rings(): ReactElement {
  const color = palettes.light.accent;
  return (
    <View style={styles.rings}>
      <Svg width={600} height={600}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={color} stopOpacity={0.42} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={300} cy={300} r={300} fill="url(#glow)" />
        <Circle cx={210} cy={300} r={175} fill="none" stroke={color} strokeOpacity={0.4} />
        <Circle cx={390} cy={300} r={175} fill="none" stroke={color} strokeOpacity={0.4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  drawing: { alignItems: 'center', height: 280, justifyContent: 'center', width: 320 },
  smallDrawing: { marginVertical: -42, transform: [{ scale: 0.7 }] },
  rings: { position: 'absolute' },
  card: {
    backgroundColor: palettes.light.card,
    borderRadius: radii.card,
    boxShadow: `0 16px 40px ${palettes.dark.shadowStrong}`,
    overflow: 'hidden',
    transform: [{ rotate: '-4deg' }, { translateY: -10 }],
    width: 250,
  },
  cardText: { gap: 2, padding: spacing.lg },
  answer: {
    alignItems: 'center',
    backgroundColor: palettes.light.approvedTint,
    borderBottomRightRadius: 6,
    borderRadius: radii.sheet,
    bottom: spacing.md,
    boxShadow: `0 6px 20px ${palettes.dark.shadow}`,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    position: 'absolute',
    right: 0,
    transform: [{ rotate: '3deg' }],
  },
});
