import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCategoryAppearance } from '../libs/theme/categoryAppearance';
import { getTileRadius, sizes } from '../libs/theme/metrics';
import type { BuiltinCategoryKey } from '../types/api.generated';
import { CoverPhoto } from './CoverPhoto';
import { CategoryIcon } from './Icon';

interface CategoryTileProps {
  categoryKey: BuiltinCategoryKey | null;
  /** Replaces the category's icon. */
  photoUri?: string | null;
  size?: number;
}

export function CategoryTile({
  categoryKey,
  photoUri,
  size = sizes.thumbnail,
}: CategoryTileProps): ReactElement {
  const { fillColor } = useCategoryAppearance(categoryKey);
  const tileStyle = {
    backgroundColor: fillColor,
    borderRadius: getTileRadius(size),
    height: size,
    width: size,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <CategoryIcon categoryKey={categoryKey} size={Math.round(size / 2)} />
      <CoverPhoto uri={photoUri} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
