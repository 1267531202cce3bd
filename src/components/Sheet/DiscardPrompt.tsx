import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardPrompt({ onDiscard, onKeepEditing }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('discardPrompt.question'));
  return (
    <>
      <AppText role="alert" variant="bodyStrong" isCentered>
        {t('discardPrompt.question')}
      </AppText>
      <EqualColumns minColumnWidth={120}>
        <Button
          label={t('discardPrompt.discard')}
          variant="outline"
          isCompact
          onPress={onDiscard}
        />
        <Button label={t('discardPrompt.keep')} isCompact onPress={onKeepEditing} />
      </EqualColumns>
    </>
  );
}
