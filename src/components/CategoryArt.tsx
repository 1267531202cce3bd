import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCategoryAppearance } from '../libs/theme/categoryAppearance';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii } from '../libs/theme/metrics';
import type { BuiltinCategoryKey } from '../types/api.generated';
import { CoverPhoto } from './CoverPhoto';
import { CategoryIcon } from './Icon';

interface CategoryArtProps {
  categoryKey: BuiltinCategoryKey | null;
  /** Replaces the drawing. */
  photoUri?: string | null;
  height: number;
  /** Moves the drawing's centre down, for a picture that extends behind the status bar. */
  paddingTop?: number;
}

/** The wide picture of a request: its category's icon where two circles overlap. */
export function CategoryArt({
  categoryKey,
  photoUri,
  height,
  paddingTop = 0,
}: CategoryArtProps): ReactElement {
  const styles = useStyles();
  const { fillColor } = useCategoryAppearance(categoryKey);
  const diameter = (height - paddingTop) * 1.12;
  const circleStyle = { height: diameter, marginHorizontal: -diameter * 0.24, width: diameter };
  return (
    <View style={[styles.art, { backgroundColor: fillColor, height, paddingTop }]}>
      <View style={styles.drawing}>
        <View style={styles.circles}>
          <View style={[styles.circle, circleStyle]} />
          <View style={[styles.circle, circleStyle]} />
        </View>
        <CategoryIcon categoryKey={categoryKey} size={Math.round(diameter * 0.38)} />
      </View>
      <CoverPhoto uri={photoUri} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  art: { overflow: 'hidden' },
  drawing: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  circles: { flexDirection: 'row', position: 'absolute' },
  circle: { backgroundColor: colors.artHighlight, borderRadius: radii.pill },
}));
