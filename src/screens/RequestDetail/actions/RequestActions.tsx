import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { Footer } from '../../../components/Footer';
import { useCouple } from '../../../libs/hooks/useCouple';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import type { DisplayedRequestDetail } from '../../../libs/queue/displayedRequest';
import { ActionHint } from './ActionHint';
import { actionIcons } from './actionIcons';
import { ActionTile } from './ActionTile';
import { getActionLayout } from './getActionLayout';
import { ReminderButton } from './ReminderButton';
import { useRunAction } from './useRunAction';

/** The footer of the Detail screen. A request of a dissolved couple has none. */
export function RequestActions({
  request,
}: {
  request: DisplayedRequestDetail;
}): ReactElement | null {
  const { t } = useTranslation('request');
  const { couple, viewer } = useCouple(request.coupleId);
  const isOnline = useIsOnline();
  const runAction = useRunAction(request);
  if (couple.status !== 'active') {
    return null;
  }
  const { primary, blocked, secondary } = getActionLayout(
    request,
    request.requesterId === viewer.id,
  );
  const mainActions = [...primary, ...blocked];

  return (
    <Footer hasDivider>
      {!isOnline && <ActionHint text={t('offline')} />}
      {blocked.length > 0 && <ActionHint text={t('answerAfterPause')} />}
      {request.reminderAvailableAt !== null && (
        <ReminderButton requestId={request.id} availableAt={request.reminderAvailableAt} />
      )}
      {mainActions.length > 0 && (
        <EqualColumns minColumnWidth={64}>
          {mainActions.map(action => (
            <Button
              key={action}
              variant={action === 'decline' ? 'outline' : 'primary'}
              icon={action === 'decline' ? undefined : actionIcons[action]}
              label={t(`actions.${action}`)}
              isDisabled={blocked.includes(action)}
              onPress={() => runAction(action)}
            />
          ))}
        </EqualColumns>
      )}
      <EqualColumns minColumnWidth={84}>
        {secondary.map(action => {
          const actionProps = {
            icon: actionIcons[action],
            label: t(`actions.${action}`),
            onPress: () => runAction(action),
          };
          return secondary.length > 1 ? (
            <ActionTile key={action} {...actionProps} />
          ) : (
            <Button key={action} variant="soft" {...actionProps} />
          );
        })}
      </EqualColumns>
    </Footer>
  );
}
