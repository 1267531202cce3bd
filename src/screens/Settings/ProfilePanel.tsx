import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { LinkButton } from '../../components/LinkButton';
import { Panel } from '../../components/Panel';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { spacing } from '../../libs/theme/metrics';
import type { User } from '../../types/api.generated';

interface ProfilePanelProps {
  user: User;
  onEdit: () => void;
}

export function ProfilePanel({ user, onEdit }: ProfilePanelProps): ReactElement {
  const { t } = useTranslation('settings');
  const isLargeText = useIsLargeText();
  return (
    <Panel style={styles.panel}>
      {!isLargeText && <Avatar name={user.displayName ?? user.email} isViewer size={52} />}
      <View style={styles.identity}>
        <AppText variant="headline">{user.displayName ?? t('profile.unnamed')}</AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      <LinkButton label={t('profile.edit')} aria-label={t('profile.editLabel')} onPress={onEdit} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  identity: { flex: 1 },
});
