import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceGroup, ChoiceTile } from '../../../components/ChoiceTile';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { useAmountFormat } from '../../../libs/hooks/useAmountFormat';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { formatAmount } from '../../../libs/utils/formatAmount';
import type { Answer, ScreenProps } from '../../../navigation/types';
import { actionIcons } from '../actions/actionIcons';
import { AgreementsDisclosure } from './AgreementsDisclosure';
import { NoteField } from './NoteField';
import { useSheetTransition } from './useSheetTransition';
import { validateAnswer } from './validateAnswer';

const ANSWERS: Answer[] = ['approve', 'decline', 'approve_with_conditions', 'propose_compromise'];

export function RespondSheet({ navigation, route }: ScreenProps<'Respond'>): ReactElement {
  const { request } = route.params;
  const { t } = useTranslation(['request', 'common']);
  const partnerName = usePartnerName();
  const format = useAmountFormat();
  const [answer, setAnswer] = useState(route.params.answer);
  const [note, setNote] = useState('');
  const [amount, setAmount] = useState('');
  const { canSubmit, errorMessage, queueTransition } = useSheetTransition(
    request,
    answer ?? 'approve',
  );
  const { transition, noteError, amountError } = validateAnswer(
    { answer, note, amount },
    { requestedAmountMinor: request.amountMinor, partnerName, format },
  );

  function confirmAnswer(): void {
    if (transition) {
      queueTransition(transition, () =>
        navigation.popTo('RequestDetail', { requestId: request.id }),
      );
    }
  }

  return (
    <Sheet
      title={t('respond.title')}
      subtitle={t('summary', {
        title: request.title,
        amount: formatAmount(request.amountMinor, format),
      })}
      hasUnsavedInput={note !== '' || amount !== ''}
      onClose={navigation.goBack}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={t('common:actions.confirm')}
            isDisabled={!transition || !canSubmit}
            onPress={confirmAnswer}
          />
        </>
      }
    >
      <AgreementsDisclosure />
      <ChoiceGroup aria-label={t('respond.title')} minColumnWidth={130}>
        {ANSWERS.map(option => (
          <ChoiceTile
            key={option}
            icon={actionIcons[option]}
            label={t(`actions.${option}`)}
            isSelected={option === answer}
            onPress={() => setAnswer(option)}
          />
        ))}
      </ChoiceGroup>
      {answer === 'propose_compromise' && (
        <TextField
          label={t('respond.amount')}
          value={amount}
          errorMessage={amountError}
          enterKeyHint="done"
          inputMode="decimal"
          onChangeText={setAmount}
        />
      )}
      {answer && (
        <NoteField
          label={t(`respond.noteLabels.${answer}`)}
          value={note}
          errorMessage={noteError}
          starterPhrases={t(`respond.phrases.${answer}`, { returnObjects: true })}
          onChangeText={setNote}
        />
      )}
    </Sheet>
  );
}
