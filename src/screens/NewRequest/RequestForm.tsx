import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/ListRow';
import { MutationError } from '../../components/MutationError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenBody } from '../../components/ScreenBody';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { useCreateRequest } from '../../libs/queries/requestActions';
import { maxLengths } from '../../libs/utils/fieldLimits';
import { getActiveCategories } from '../../libs/utils/getActiveCategories';
import type { RequestPrefill } from '../../navigation/types';
import type { Rules } from '../../types/api.generated';
import { AmountField } from './AmountField';
import { ApprovalPreviewPanel } from './ApprovalPreviewPanel';
import { CategoryField } from './CategoryField';
import { DraftNotice } from './DraftNotice';
import { PasteLinkButton } from './PasteLinkButton';
import { PhotoField } from './PhotoField';
import { SubmitButton } from './SubmitButton';
import { useRequestForm } from './useRequestForm';

interface RequestFormProps {
  rules: Rules;
  prefill?: RequestPrefill;
  onQueued: (requestId: string) => void;
}

export function RequestForm({ rules, prefill, onQueued }: RequestFormProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const categories = getActiveCategories(rules);
  const { form, isDraftRestored, resetForm, removeDraft } = useRequestForm(categories, prefill);
  const { control, setFocus } = form;
  const createRequest = useCreateRequest();
  // With large text, a footer that held the preview would leave no room above the keyboard.
  const isLargeText = useIsLargeText();
  const previewPanel = <ApprovalPreviewPanel control={control} rules={rules} />;

  function handleQueued(requestId: string): void {
    removeDraft();
    onQueued(requestId);
  }

  return (
    <>
      <ScreenBody>
        <OfflineBanner message={t('offline')} />
        {isDraftRestored && <DraftNotice onStartOver={resetForm} />}
        <AmountField control={control} onSubmitEditing={() => setFocus('title')} />
        <FormTextField
          control={control}
          name="title"
          label={t('titleLabel')}
          characterLimit={maxLengths.title}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('reason')}
        />
        <CategoryField control={control} categories={categories} />
        <FormTextField
          control={control}
          name="reason"
          label={t('reason')}
          characterLimit={maxLengths.reason}
          multiline
        />
        <FormTextField
          control={control}
          name="link"
          label={t('link')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          inputMode="url"
          accessory={
            <PasteLinkButton
              onPaste={link => form.setValue('link', link, { shouldValidate: true })}
              onMissingLink={() => form.setError('link', { message: t('noLinkCopied') })}
            />
          }
        />
        <PhotoField control={control} />
        <Controller
          control={control}
          name="manual"
          render={({ field }) => (
            <SwitchRow
              label={t('manual')}
              hasDivider={false}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {isLargeText && previewPanel}
      </ScreenBody>
      <Footer>
        <MutationError error={createRequest.error} />
        {!isLargeText && previewPanel}
        <SubmitButton
          control={control}
          rules={rules}
          // It stays busy after success, so that a second tap cannot queue the request twice.
          isLoading={createRequest.isPending || createRequest.isSuccess}
          onPress={form.handleSubmit(values =>
            createRequest.mutate(values, { onSuccess: handleQueued }),
          )}
        />
      </Footer>
    </>
  );
}
