import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
}

/** A text-only action at the end of a row, such as "Edit" or "Add". */
export function LinkButton({
  label,
  onPress,
  'aria-label': accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="subheadStrong" color="link">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
