import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { useCategoryAppearance } from '../libs/theme/categoryAppearance';
import type { ColorName } from '../libs/theme/colors';
import type { IconName } from '../libs/theme/icons';
import { useTheme } from '../libs/theme/useTheme';
import type { BuiltinCategoryKey } from '../types/api.generated';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface CategoryIconProps {
  categoryKey: BuiltinCategoryKey | null;
  size: number;
  /** Replaces the category's own colour. */
  color?: ColorName;
}

export function CategoryIcon({ categoryKey, size, color }: CategoryIconProps): ReactElement {
  const { colors } = useTheme();
  const { icon, iconColor } = useCategoryAppearance(categoryKey);
  return <Ionicons aria-hidden name={icon} size={size} color={color ? colors[color] : iconColor} />;
}
