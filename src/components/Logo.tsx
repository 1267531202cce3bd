import type { ReactElement } from 'react';

import LogoMark from '../../assets/imgs/logo.svg';
import { useTheme } from '../libs/theme/useTheme';

const ASPECT_RATIO = 40 / 34;

export function Logo({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  return <LogoMark aria-hidden width={width} height={width / ASPECT_RATIO} color={colors.accent} />;
}
