import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useCouple } from '../../../libs/hooks/useCouple';
import { useLeaveCouple } from '../../../libs/queries/couples';
import type { ScreenProps } from '../../../navigation/types';
import { Consequence } from './Consequence';

export function LeaveCoupleSheet({ navigation }: ScreenProps<'LeaveCouple'>): ReactElement {
  const { t } = useTranslation('settings');
  const { partner } = useCouple();
  const leaveCouple = useLeaveCouple();
  return (
    <ConfirmationSheet
      title={t('leave.title')}
      message={partner ? t('leave.message') : t('leave.messageAlone')}
      confirmLabel={t('leave.label')}
      error={leaveCouple.error}
      isLoading={leaveCouple.isPending}
      onConfirm={leaveCouple.mutate}
      onClose={navigation.goBack}
    >
      {partner && (
        <>
          <Consequence icon="remove-circle-outline" text={t('leave.openRequests')} />
          <Consequence
            icon="time-outline"
            text={t('leave.history', { name: partner.displayName })}
          />
          <Consequence
            icon="notifications-outline"
            text={t('leave.notice', { name: partner.displayName })}
          />
        </>
      )}
    </ConfirmationSheet>
  );
}
