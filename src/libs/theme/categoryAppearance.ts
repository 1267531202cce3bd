import type { BuiltinCategoryKey } from '../../types/api.generated';
import type { IconName } from './icons';
import { useTheme } from './useTheme';

const hues = {
  green: {
    light: { iconColor: '#467A22', fillColor: '#E1F1D6' },
    dark: { iconColor: '#AEDB8C', fillColor: '#27381C' },
  },
  yellow: {
    light: { iconColor: '#8A6A00', fillColor: '#FCEFC4' },
    dark: { iconColor: '#EBD077', fillColor: '#3D3517' },
  },
  orange: {
    light: { iconColor: '#B25A0A', fillColor: '#FFE3C7' },
    dark: { iconColor: '#FFBE80', fillColor: '#44301B' },
  },
  blue: {
    light: { iconColor: '#3A5BB0', fillColor: '#DCE6FB' },
    dark: { iconColor: '#A9C0F7', fillColor: '#232F4D' },
  },
  pink: {
    light: { iconColor: '#AD3F5F', fillColor: '#FBDFE6' },
    dark: { iconColor: '#F5A9BE', fillColor: '#44232D' },
  },
  violet: {
    light: { iconColor: '#6548B8', fillColor: '#E9E1FB' },
    dark: { iconColor: '#C5B3F7', fillColor: '#30284B' },
  },
  teal: {
    light: { iconColor: '#17757A', fillColor: '#D5F0F0' },
    dark: { iconColor: '#86D9DC', fillColor: '#193A3C' },
  },
};

const categories: Record<BuiltinCategoryKey, { icon: IconName; hue: keyof typeof hues }> = {
  groceries: { icon: 'basket', hue: 'green' },
  eating_out: { icon: 'restaurant', hue: 'yellow' },
  home: { icon: 'bed', hue: 'orange' },
  electronics: { icon: 'headset', hue: 'blue' },
  clothing: { icon: 'shirt', hue: 'pink' },
  health: { icon: 'medkit', hue: 'teal' },
  hobbies: { icon: 'bicycle', hue: 'violet' },
  travel: { icon: 'airplane', hue: 'teal' },
  gifts: { icon: 'gift', hue: 'pink' },
  other: { icon: 'pricetag', hue: 'yellow' },
};

interface CategoryAppearance {
  icon: IconName;
  iconColor: string;
  fillColor: string;
}

/** `categoryKey` is null for a custom category, which looks like Other. */
export function useCategoryAppearance(categoryKey: BuiltinCategoryKey | null): CategoryAppearance {
  const { colorScheme } = useTheme();
  const { icon, hue } = categories[categoryKey ?? 'other'];
  return { icon, ...hues[hue][colorScheme] };
}
