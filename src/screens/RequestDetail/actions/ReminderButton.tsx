import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MutationError } from '../../../components/MutationError';
import { useDateFormatters } from '../../../libs/hooks/useDateFormatters';
import { useNow } from '../../../libs/hooks/useNow';
import { useSendReminder } from '../../../libs/queries/requestActions';
import { ActionHint } from './ActionHint';

interface ReminderButtonProps {
  requestId: string;
  availableAt: string;
}

export function ReminderButton({ requestId, availableAt }: ReminderButtonProps): ReactElement {
  const { t } = useTranslation('request');
  const { formatDeadline } = useDateFormatters();
  const sendReminder = useSendReminder(requestId);
  const isAvailable = useNow() >= Date.parse(availableAt);

  if (!isAvailable) {
    return <ActionHint text={t('reminder.availableAt', { time: formatDeadline(availableAt) })} />;
  }
  return (
    <>
      <MutationError error={sendReminder.error} />
      <Button
        variant="outline"
        icon="notifications-outline"
        label={t('reminder.send')}
        isLoading={sendReminder.isPending}
        onPress={sendReminder.mutate}
      />
    </>
  );
}
