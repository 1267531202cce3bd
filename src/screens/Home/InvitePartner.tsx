import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MutationError } from '../../components/MutationError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useCouple } from '../../libs/hooks/useCouple';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsShortWindow } from '../../libs/hooks/useIsShortWindow';
import { useNow } from '../../libs/hooks/useNow';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useServices } from '../../libs/hooks/useServices';
import { useRenewInvite } from '../../libs/queries/couples';
import { useMe } from '../../libs/queries/me';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, spacing } from '../../libs/theme/metrics';
import { getInviteLink } from '../../libs/utils/codes';
import { InviteTicket } from './InviteTicket';

const AVATAR_SIZE = 72;

/** Home while the couple has one member. */
export function InvitePartner(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { share } = useServices();
  const showErrorToast = useErrorToast();
  const refresh = useRefresh(useMe());
  const { invite } = useCouple().couple;
  const renewInvite = useRenewInvite();
  const isShortWindow = useIsShortWindow();
  const nowMs = useNow();
  // The server deletes an invite some time after it expires.
  const remainingMs = invite ? Date.parse(invite.expiresAt) - nowMs : 0;
  const isValid = remainingMs > 0;

  function shareCode(code: string): void {
    share
      .shareText(t('invite.shareMessage', { code, link: getInviteLink(code) }))
      .catch(showErrorToast);
  }

  return (
    <ScreenBody onRefresh={refresh}>
      <OfflineBanner message={isValid ? t('invite.offline') : t('invite.offlineExpired')} />
      {!isShortWindow && <MemberAvatars />}
      <ScreenIntro isCentered title={t('invite.title')}>
        {t('invite.explanation')}
      </ScreenIntro>
      {invite && <InviteTicket code={invite.code} remainingMs={remainingMs} />}
      <MutationError error={renewInvite.error} />
      {invite && isValid ? (
        <Button
          icon="share-outline"
          label={t('invite.share')}
          onPress={() => shareCode(invite.code)}
        />
      ) : (
        <Button
          icon="refresh"
          label={t('invite.renew')}
          isLoading={renewInvite.isPending}
          onPress={renewInvite.mutate}
        />
      )}
      <Button
        variant="plain"
        isCompact
        label={t('invite.joinInstead')}
        onPress={() => navigation.navigate('JoinCouple')}
      />
    </ScreenBody>
  );
}

function MemberAvatars(): ReactElement {
  const styles = useStyles();
  const { viewer } = useCouple();
  return (
    <View style={styles.avatars}>
      <Avatar name={viewer.displayName} isViewer size={AVATAR_SIZE} />
      <View style={styles.partnerPlaceholder}>
        <Icon name="person-add-outline" size={28} color="textSecondary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatars: { flexDirection: 'row', justifyContent: 'center', marginTop: spacing.screen },
  partnerPlaceholder: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderColor: colors.track,
    borderRadius: radii.pill,
    borderStyle: 'dashed',
    borderWidth: 2,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    marginLeft: -spacing.md,
    width: AVATAR_SIZE,
  },
}));
