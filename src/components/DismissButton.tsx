import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface DismissButtonProps {
  noticeText: string;
  onPress: () => void;
}

export function DismissButton({ noticeText, onPress }: DismissButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      iconSize={18}
      color="textSecondary"
      aria-label={t('notices.dismiss', { title: noticeText })}
      onPress={onPress}
    />
  );
}
