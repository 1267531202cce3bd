import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { createRequiredTextSchema } from '../../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../../libs/forms/useSchemaForm';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { i18n } from '../../../libs/i18n/i18n';
import { useCommentOnRequest } from '../../../libs/queries/requestActions';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import type { ScreenProps } from '../../../navigation/types';
import { useQuestionTitle } from '../useQuestionTitle';

const schema = v.object({
  note: createRequiredTextSchema(maxLengths.note, i18n.t('request:question.missing')),
});

export function QuestionSheet({ navigation, route }: ScreenProps<'Question'>): ReactElement {
  const { request } = route.params;
  const { t } = useTranslation('request');
  const title = useQuestionTitle(request);
  const name = usePartnerName();
  const addComment = useCommentOnRequest();
  const { control, formState, handleSubmit } = useSchemaForm(schema, { note: '' });
  const submitForm = handleSubmit(({ note }) =>
    addComment.mutate({ request, note }, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormSheet
      title={title}
      subtitle={request.title}
      submitLabel={t('question.submit', { name })}
      submission={addComment}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('question.field')}
        characterLimit={maxLengths.note}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
