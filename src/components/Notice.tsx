import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { NoticeItem } from '../libs/notifications/useNoticeItems';
import { fadeIn } from '../libs/theme/animations';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { DismissButton } from './DismissButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An unread notification. A press opens its request or rule change. */
export function Notice({ notice }: { notice: NoticeItem }): ReactElement {
  const { colors } = useTheme();
  const { text, icon, tone, open, dismiss } = notice;
  return (
    <Animated.View
      entering={fadeIn}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Touchable aria-label={text} onPress={open} style={styles.content}>
        <Icon name={icon} color={tone} />
        <AppText variant="subheadMedium" style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      <DismissButton noticeText={text} onPress={dismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', borderRadius: radii.tile, flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
