export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, tile: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 56,
  thumbnail: 56,
  rowIcon: 36,
} as const;

/** Gives a square of any `size` the proportions of a thumbnail. */
export function getTileRadius(size: number): number {
  return (radii.tile * size) / sizes.thumbnail;
}

export const ANIMATION_DURATION_MS = 200;
