import { useEffect, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useToast, useVisibleToast } from '../libs/hooks/useToast';
import { fadeIn } from '../libs/theme/animations';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { WindowOverlay } from './WindowOverlay';

const toneIcons = {
  info: 'notifications',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

/** Shows the current toast over the header's title, leaving the header's buttons reachable. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.xs;
  const toast = useVisibleToast();
  const { hideToast } = useToast();
  useAnnouncement(toast?.message);
  // The host unmounts when the user changes, and the next user must not see this one's toast.
  useEffect(() => hideToast, [hideToast]);

  if (toast === null) {
    return null;
  }
  const { message, tone = 'info', onPress } = toast;

  function handlePress(): void {
    hideToast();
    onPress?.();
  }

  return (
    <WindowOverlay isModal={false}>
      <Animated.View role="status" entering={fadeIn} style={[styles.container, { marginTop }]}>
        <Touchable aria-label={message} onPress={handlePress} style={styles.toast}>
          <Icon name={toneIcons[tone]} size={18} color="onPrimary" />
          <AppText variant="subheadMedium" color="onPrimary" style={styles.message}>
            {message}
          </AppText>
        </Touchable>
      </Animated.View>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { marginHorizontal: spacing.lg + sizes.touchTarget },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.sheet,
    boxShadow: `0 6px 18px ${colors.shadowStrong}`,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
}));
