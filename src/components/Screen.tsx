import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { useTheme } from '../libs/theme/useTheme';
import { Footer } from './Footer';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays below the content, and above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Lets the content extend behind the status bar. */
  isFullBleed?: boolean;
}

/** Owns the insets, the status bar and the keyboard. Its child is a `ScreenBody` or a list. */
export function Screen({
  header,
  footer,
  isFullBleed = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <KeyboardAvoider>
        <View style={[styles.content, !isFullBleed && { paddingTop: insets.top }]}>
          {header}
          {children}
        </View>
        {Boolean(footer) && <Footer>{footer}</Footer>}
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { flex: 1 },
}));
