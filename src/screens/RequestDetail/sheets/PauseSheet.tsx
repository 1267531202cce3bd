import { addHours } from 'date-fns/addHours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceGroup, ChoiceTile } from '../../../components/ChoiceTile';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet/Sheet';
import { createTextSchema } from '../../../libs/forms/fieldSchemas';
import { parseField } from '../../../libs/forms/parseField';
import { useDateFormatters } from '../../../libs/hooks/useDateFormatters';
import { useNow } from '../../../libs/hooks/useNow';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import { NO_BREAK_SPACE } from '../../../libs/utils/text';
import type { ScreenProps } from '../../../navigation/types';
import { formatPauseDuration } from '../formatPauseDuration';
import { NoteField } from './NoteField';
import { useSheetTransition } from './useSheetTransition';

const DURATIONS = [
  { hours: 1, icon: 'cafe-outline' },
  { hours: 24, icon: 'moon-outline' },
  { hours: 72, icon: 'leaf-outline' },
] as const;

const noteSchema = createTextSchema(maxLengths.note);

export function PauseSheet({ navigation, route }: ScreenProps<'Pause'>): ReactElement {
  const { t } = useTranslation('request', { keyPrefix: 'pause' });
  const { formatDeadline } = useDateFormatters();
  const nowMs = useNow();
  const [durationHours, setDurationHours] = useState<(typeof DURATIONS)[number]['hours']>(24);
  const [note, setNote] = useState('');
  const parsedNote = parseField(noteSchema, note);
  const { canSubmit, errorMessage, queueTransition } = useSheetTransition(
    route.params.request,
    'pause',
  );

  function formatEnd(hours: number): string {
    // The tile is narrow, and "AM" must not wrap away from its time.
    const time = formatDeadline(addHours(nowMs, hours)).replace(/(\d) /, `$1${NO_BREAK_SPACE}`);
    return t('until', { time });
  }

  function confirmPause(): void {
    queueTransition(
      { action: 'pause', durationHours, note: parsedNote.value || undefined },
      navigation.goBack,
    );
  }

  return (
    <Sheet
      title={t('title')}
      subtitle={t('explanation')}
      hasUnsavedInput={note !== ''}
      onClose={navigation.goBack}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={t('submit', { duration: formatPauseDuration(durationHours) })}
            isDisabled={parsedNote.errorMessage !== undefined || !canSubmit}
            onPress={confirmPause}
          />
        </>
      }
    >
      <ChoiceGroup aria-label={t('duration')} minColumnWidth={84}>
        {DURATIONS.map(({ hours, icon }) => (
          <ChoiceTile
            key={hours}
            icon={icon}
            label={formatPauseDuration(hours)}
            description={formatEnd(hours)}
            isSelected={hours === durationHours}
            onPress={() => setDurationHours(hours)}
          />
        ))}
      </ChoiceGroup>
      <NoteField
        label={t('note')}
        value={note}
        errorMessage={parsedNote.errorMessage}
        starterPhrases={t('phrases', { returnObjects: true })}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
