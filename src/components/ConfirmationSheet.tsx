import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MutationError } from './MutationError';
import { Sheet } from './Sheet/Sheet';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  error: Error | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  error,
  isDestructive = false,
  isLoading,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      subtitle={message}
      onClose={onClose}
      footer={
        <>
          <MutationError error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={t('actions.cancel')}
            variant="soft"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
