import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { useCouple } from '../../../libs/hooks/useCouple';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { createThemedStyles } from '../../../libs/theme/createThemedStyles';
import { radii, spacing } from '../../../libs/theme/metrics';
import { Confetti } from './Confetti';

const AVATAR_SIZE = 38;

interface AgreementAvatarsProps {
  coupleId: string;
  isCelebrating: boolean;
}

export function AgreementAvatars({ coupleId, isCelebrating }: AgreementAvatarsProps): ReactElement {
  const styles = useStyles();
  const { viewer } = useCouple(coupleId);
  const partnerName = usePartnerName(coupleId);
  return (
    <View style={styles.avatars}>
      {isCelebrating && <Confetti />}
      <View style={styles.outline}>
        <Avatar name={viewer.displayName} isViewer size={AVATAR_SIZE} />
      </View>
      <View style={[styles.outline, styles.overlapping]}>
        <Avatar name={partnerName} isViewer={false} size={AVATAR_SIZE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatars: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
  outline: { borderColor: colors.background, borderRadius: radii.pill, borderWidth: 2 },
  overlapping: { marginLeft: -spacing.sm },
}));
