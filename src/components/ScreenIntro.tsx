import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';

interface ScreenIntroProps extends PropsWithChildren {
  title: string;
  isCentered?: boolean;
}

/** A large title, with `children` as the explanation below it. */
export function ScreenIntro({ title, isCentered, children }: ScreenIntroProps): ReactElement {
  return (
    <View style={[styles.intro, isCentered && styles.centered]}>
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      <AppText variant="subhead" color="textSecondary" isCentered={isCentered}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.md, marginTop: spacing.xs },
  centered: { alignSelf: 'center', maxWidth: 324, width: '100%' },
});
