import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../libs/theme/metrics';
import { statusAppearances, type DisplayStatus } from '../libs/theme/statusAppearance';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusChipProps {
  status: DisplayStatus;
  /** Replaces the status's general name, as in "Waiting for Sam". */
  label?: string;
}

export function StatusChip({ status, label }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, icon } = statusAppearances[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="caption" color={tone} isTabular={status === 'paused'} style={styles.label}>
        {label ?? t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.field,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
