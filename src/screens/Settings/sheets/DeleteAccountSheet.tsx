import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useDeleteAccount } from '../../../libs/queries/auth';
import type { ScreenProps } from '../../../navigation/types';
import { Consequence } from './Consequence';

export function DeleteAccountSheet({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings');
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmationSheet
      isDestructive
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.label')}
      error={deleteAccount.error}
      isLoading={deleteAccount.isPending}
      onConfirm={deleteAccount.mutate}
      onClose={navigation.goBack}
    >
      <Consequence icon="trash-outline" text={t('delete.erased')} />
      <Consequence icon="people-outline" text={t('delete.couple')} />
      <Consequence icon="time-outline" text={t('delete.history')} />
    </ConfirmationSheet>
  );
}
