import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../libs/theme/createThemedStyles';
import type { IconName } from '../../../libs/theme/icons';
import { radii, spacing } from '../../../libs/theme/metrics';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} />
      <AppText variant="footnoteStrong" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.neutralTint,
    borderRadius: radii.tile,
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  label: { marginVertical: 'auto' },
}));
