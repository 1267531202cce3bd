import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { useDateFormatters } from '../../../libs/hooks/useDateFormatters';
import { useNow } from '../../../libs/hooks/useNow';
import { formatCountdown } from '../../../libs/i18n/formatDuration';
import { useTheme } from '../../../libs/theme/useTheme';
import type { RequestEvent } from '../../../types/api.generated';
import { OutcomePanel } from './OutcomePanel';

const RING_SIZE = 60;
const RING_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface PausePanelProps {
  pauseUntil: string;
  /** Undefined until the timeline has loaded. */
  pauseEvent: RequestEvent | undefined;
}

export function PausePanel({ pauseUntil, pauseEvent }: PausePanelProps): ReactElement {
  const { t } = useTranslation('request', { keyPrefix: 'outcome' });
  const { formatDeadline } = useDateFormatters();
  const endMs = Date.parse(pauseUntil);
  const remainingMs = Math.max(endMs - useNow(), 0);
  const remainingFraction = pauseEvent ? remainingMs / (endMs - Date.parse(pauseEvent.at)) : 1;
  return (
    <OutcomePanel
      tone="paused"
      leading={<ProgressRing fraction={remainingFraction} />}
      title={
        remainingMs > 0
          ? t('pauseRemaining', { duration: formatCountdown(remainingMs) })
          : t('pauseEnding')
      }
      note={pauseEvent?.note}
      message={t('pauseUntil', { time: formatDeadline(pauseUntil) })}
    />
  );
}

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const circleProps = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors.paused,
    strokeWidth: RING_WIDTH,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} strokeOpacity={0.2} />
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Icon name="moon" size={22} color="paused" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
