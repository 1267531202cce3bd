import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet/Sheet';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import type { ScreenProps } from '../../../navigation/types';
import { useSheetTransition } from './useSheetTransition';

export function WithdrawSheet({ navigation, route }: ScreenProps<'Withdraw'>): ReactElement {
  const { request } = route.params;
  const { t } = useTranslation('request', { keyPrefix: 'withdraw' });
  const name = usePartnerName();
  const { canSubmit, errorMessage, queueTransition } = useSheetTransition(request, 'withdraw');

  function openPrefilledForm(): void {
    // Going back from the new request should not lead through the withdrawn one.
    navigation.popToTop();
    navigation.navigate('NewRequest', { prefill: request });
  }

  return (
    <Sheet
      title={t('title')}
      subtitle={t('explanation', { name })}
      onClose={navigation.goBack}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={t('submit')}
            isDisabled={!canSubmit}
            onPress={() => queueTransition({ action: 'withdraw' }, navigation.goBack)}
          />
          <Button
            variant="soft"
            icon="create-outline"
            label={t('submitAndEdit')}
            isDisabled={!canSubmit}
            onPress={() => queueTransition({ action: 'withdraw' }, openPrefilledForm)}
          />
        </>
      }
    />
  );
}
