import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/TextField';
import { maxLengths } from '../../../libs/utils/fieldLimits';

interface NoteFieldProps {
  label: string;
  value: string;
  errorMessage: string | undefined;
  starterPhrases: string[];
  onChangeText: (text: string) => void;
}

/** A note, with phrases that start it or are added to what is already typed. */
export function NoteField({ starterPhrases, ...fieldProps }: NoteFieldProps): ReactElement {
  const { t } = useTranslation('request');

  function addPhrase(phrase: string): void {
    fieldProps.onChangeText([fieldProps.value.trim(), phrase].filter(Boolean).join('\n'));
  }

  return (
    <>
      <TextField {...fieldProps} multiline characterLimit={maxLengths.note} />
      <ChipRow aria-label={t('starterPhrases')}>
        {starterPhrases.map(phrase => (
          <Chip key={phrase} label={phrase} onPress={() => addPhrase(phrase)} />
        ))}
      </ChipRow>
    </>
  );
}
