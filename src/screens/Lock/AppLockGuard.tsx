import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { WindowOverlay } from '../../components/WindowOverlay';
import { useAndroidBackButton } from '../../libs/hooks/useAndroidBackButton';
import { AnnouncementsMutedContext } from '../../libs/hooks/useAnnouncement';
import { useAppLock } from '../../libs/hooks/useAppLock';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so that no typed text is lost. */
export function AppLockGuard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { isLocked, isCovered } = useAppLock();
  const isHidden = isLocked || isCovered;
  // The default action would close the screens behind the lock.
  useAndroidBackButton(BackHandler.exitApp, isLocked);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <AnnouncementsMutedContext value={isLocked}>{children}</AnnouncementsMutedContext>
      </View>
      {isHidden && (
        <WindowOverlay isModal>
          {isLocked ? (
            <LockScreen />
          ) : (
            <View style={styles.cover}>
              <Logo width={80} />
            </View>
          )}
        </WindowOverlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flex: 1,
    justifyContent: 'center',
  },
}));
