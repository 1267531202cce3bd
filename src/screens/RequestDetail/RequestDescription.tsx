import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCouple } from '../../libs/hooks/useCouple';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { useServices } from '../../libs/hooks/useServices';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../libs/theme/metrics';
import { getLinkHostname } from '../../libs/utils/link';
import type { PurchaseRequest } from '../../types/api.generated';

/** The requester's reason and link, where given. */
export function RequestDescription({ request }: { request: PurchaseRequest }): ReactElement {
  const styles = useStyles();
  const { viewer } = useCouple(request.coupleId);
  const partnerName = usePartnerName(request.coupleId);
  const isViewer = request.requesterId === viewer.id;
  return (
    <>
      {request.reason !== null && (
        <View style={styles.reason}>
          <Avatar
            name={isViewer ? viewer.displayName : partnerName}
            isViewer={isViewer}
            size={28}
          />
          <View style={styles.bubble}>
            <AppText selectable>{request.reason}</AppText>
          </View>
        </View>
      )}
      {request.link !== null && <RequestLink link={request.link} />}
    </>
  );
}

function RequestLink({ link }: { link: string }): ReactElement {
  const { t } = useTranslation('request');
  const styles = useStyles();
  const { linking } = useServices();
  const showErrorToast = useErrorToast();
  const hostname = getLinkHostname(link);
  return (
    <Touchable
      role="link"
      aria-label={t('openLink', { hostname })}
      onPress={() => linking.openUrl(link).catch(showErrorToast)}
      style={styles.link}
    >
      <Icon name="link" color="link" />
      <AppText variant="subheadStrong" style={styles.hostname}>
        {hostname}
      </AppText>
      <Icon name="open-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  reason: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  bubble: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: 6,
    borderRadius: radii.card,
    flexShrink: 1,
    padding: spacing.md,
  },
  link: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  hostname: { flex: 1 },
}));
