import type { ReactElement } from 'react';

import { Button } from './Button';
import { MutationError } from './MutationError';
import { Sheet, type SheetProps } from './Sheet/Sheet';

export interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel: string;
  /** The state of the write that `onSubmit` starts. */
  submission: { error: Error | null; isPending: boolean; isSuccess: boolean };
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
}

/** A sheet with one submit button. The button stays busy after success, while the sheet closes. */
export function FormSheet({
  submitLabel,
  submission,
  isSubmitDisabled,
  onSubmit,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <MutationError error={submission.error} />
          <Button
            label={submitLabel}
            isDisabled={isSubmitDisabled}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}
