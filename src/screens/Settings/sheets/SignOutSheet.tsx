import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { InlineError } from '../../../components/InlineError';
import { useSignOut } from '../../../libs/queries/auth';
import { useQueuedActions } from '../../../libs/queue/useQueuedActions';
import type { ScreenProps } from '../../../navigation/types';

export function SignOutSheet({ navigation }: ScreenProps<'SignOut'>): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const unsentCount = useQueuedActions().length;
  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={unsentCount > 0 ? t('signOut.confirmUnsent') : t('signOut.label')}
      error={signOut.error}
      isDestructive={unsentCount > 0}
      onConfirm={signOut.mutate}
      onClose={navigation.goBack}
    >
      {unsentCount > 0 && (
        <InlineError message={t('signOut.unsentWarning', { count: unsentCount })} />
      )}
    </ConfirmationSheet>
  );
}
