export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  background: '#FFFFFF',
  surface: '#F6F4F1',
  card: '#FFFFFF',
  border: '#EAE7E2',
  /** Unfilled parts of controls: switch tracks, sheet handles and dashed outlines. */
  track: '#D6D2CB',
  text: '#2A2A2A',
  textSecondary: '#67676C',
  primary: '#2A2A2A',
  onPrimary: '#FFFFFF',
  /** For icons and fills only: its contrast is too low for text, which uses `link`. */
  accent: '#E4760F',
  link: '#A84E00',
  pending: '#A84E00',
  pendingTint: '#FFEEDD',
  approved: '#1B7146',
  approvedTint: '#E2F3E9',
  compromise: '#5F41BE',
  compromiseTint: '#EEE9FC',
  paused: '#225C9E',
  pausedTint: '#E4EFFB',
  neutral: '#67676C',
  neutralTint: '#F6F4F1',
  error: '#C23325',
  artHighlight: 'rgba(255, 255, 255, 0.36)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  textSelection: 'rgba(228, 118, 15, 0.35)',
  shadow: 'rgba(42, 42, 42, 0.08)',
  shadowStrong: 'rgba(42, 42, 42, 0.22)',
  white: '#FFFFFF',
  transparent: 'transparent',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'pending' | 'approved' | 'compromise' | 'paused' | 'neutral';

const darkPalette: Palette = {
  ...lightPalette,
  background: '#1C1C1D',
  surface: '#2A2A2A',
  card: '#2A2A2A',
  border: '#39393B',
  track: '#525256',
  text: '#F4F2EF',
  textSecondary: '#ABABB0',
  primary: '#FFFFFF',
  onPrimary: '#1C1C1D',
  accent: '#FF9F45',
  link: '#FFB36B',
  pending: '#FFB36B',
  pendingTint: '#3E2A17',
  approved: '#7FD6A4',
  approvedTint: '#1C3527',
  compromise: '#C1B0FA',
  compromiseTint: '#2F2850',
  paused: '#9CC5F5',
  pausedTint: '#1C2F46',
  neutral: '#ABABB0',
  neutralTint: '#353537',
  error: '#FF8C80',
  artHighlight: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  shadowStrong: 'rgba(0, 0, 0, 0.5)',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
