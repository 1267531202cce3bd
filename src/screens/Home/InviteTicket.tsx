import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { useServices } from '../../libs/hooks/useServices';
import { useToast } from '../../libs/hooks/useToast';
import { formatCountdown } from '../../libs/i18n/formatDuration';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../libs/theme/metrics';
import { useTheme } from '../../libs/theme/useTheme';
import { formatInviteCode } from '../../libs/utils/codes';

const NOTCH_SIZE = 24;

interface InviteTicketProps {
  code: string;
  remainingMs: number;
}

export function InviteTicket({ code, remainingMs }: InviteTicketProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { showToast } = useToast();
  const isExpired = remainingMs <= 0;
  const tone = isExpired ? 'neutral' : 'pending';

  function copyCode(): void {
    clipboard.setText(code);
    showToast({ message: t('invite.copied'), tone: 'success' });
  }

  return (
    <Panel tone={tone} style={styles.ticket}>
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t('invite.codeLabel')}
      </AppText>
      <View style={[styles.row, styles.codeRow]}>
        <AppText
          variant="largeTitle"
          color={tone}
          style={[styles.code, isExpired && styles.expired]}
        >
          {formatInviteCode(code)}
        </AppText>
        {!isExpired && (
          <IconButton
            icon="copy-outline"
            color={tone}
            aria-label={t('invite.copy')}
            onPress={copyCode}
          />
        )}
      </View>
      <View aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.dashes}>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors[tone]}
              strokeOpacity={0.3}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>
      <View style={styles.row}>
        <Icon name="time-outline" size={17} color="textSecondary" />
        <AppText variant="subhead" color="textSecondary" isCentered isTabular>
          {isExpired
            ? t('invite.expired')
            : t('invite.expiresIn', { duration: formatCountdown(remainingMs) })}
        </AppText>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  ticket: { gap: spacing.xs, marginBottom: spacing.sm, paddingTop: spacing.screen },
  row: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  codeRow: { columnGap: 0, minHeight: sizes.touchTarget },
  code: { letterSpacing: 3 },
  expired: { textDecorationLine: 'line-through' },
  perforation: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.lg - NOTCH_SIZE / 2,
  },
  notch: {
    backgroundColor: colors.background,
    borderRadius: radii.pill,
    height: NOTCH_SIZE,
    width: NOTCH_SIZE,
  },
  dashes: { flex: 1 },
}));
