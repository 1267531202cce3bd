import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps extends PropsWithChildren {
  /** Hides everything below the overlay from VoiceOver. */
  isModal: boolean;
}

/** Draws `children` above every route. iOS presents modal routes above the app's root view. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
        {children}
      </FullWindowOverlay>
    );
  }
  return <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
