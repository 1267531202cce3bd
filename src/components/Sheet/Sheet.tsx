import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenBackButton } from '../../libs/hooks/useAndroidBackButton';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, spacing } from '../../libs/theme/metrics';
import { AppText } from '../AppText';
import { Footer } from '../Footer';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';
import { KeyboardAvoider, useBottomPadding } from '../KeyboardAvoider';
import { DiscardPrompt } from './DiscardPrompt';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedInput?: boolean;
  /** Called once the dismissed sheet has left the screen. */
  onClose: () => void;
}

/** A bottom sheet. It is the root element of a `transparentModal` route. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedInput = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const showDiscardPrompt = (): void => setIsConfirmingDiscard(true);
  const { backdropStyle, panelStyle, dragGesture, slideOut } = useSheetMotion({
    canDismiss: !hasUnsavedInput,
    onDismissBlocked: showDiscardPrompt,
    onDismissed: onClose,
  });
  const requestClose = hasUnsavedInput ? showDiscardPrompt : slideOut;
  useScreenBackButton(requestClose);

  const actions = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={slideOut} onKeepEditing={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );

  return (
    <View style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoider>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => requestClose()}
          style={[styles.fill, { minHeight: marginTop }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => requestClose()}
          style={[styles.panel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <View style={styles.closeButton}>
            <IconButton
              icon="close"
              iconSize={22}
              color="textSecondary"
              aria-label={t('actions.close')}
              onPress={requestClose}
            />
          </View>
          <FormScrollView
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={[styles.content, !actions && { paddingBottom }]}
          >
            {subtitle !== undefined && (
              <AppText variant="subhead" color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
            {children}
          </FormScrollView>
          {Boolean(actions) && <Footer>{actions}</Footer>}
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
  },
  dragArea: { paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    height: 5,
    marginBottom: spacing.lg,
    marginTop: spacing.sm,
    width: 36,
  },
  title: { marginRight: spacing.xxl },
  closeButton: { position: 'absolute', right: spacing.sm, top: spacing.screen, zIndex: 1 },
  body: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  subtitle: { marginBottom: spacing.xs, marginTop: -spacing.sm },
}));
