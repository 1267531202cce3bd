import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../libs/theme/metrics';

interface EqualColumnsProps extends PropsWithChildren {
  /** In dp at the default text size. Columns that do not fit wrap to the next line. */
  minColumnWidth: number;
}

export function EqualColumns({ minColumnWidth, children }: EqualColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={[styles.column, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
