import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestDraft } from '../src/libs/session/userStores';
import type { RequestPrefill } from '../src/navigation/types';
import { NewRequestScreen } from '../src/screens/NewRequest/NewRequestScreen';
import { flushPromises, type EnvironmentOptions } from './environment';
import { renderScreen } from './renderScreen';

const DRAFT_KEY = 'users/alex/draft';

interface NewRequestOptions extends EnvironmentOptions {
  prefill?: RequestPrefill;
  /** The unfinished request that the device has stored. */
  draft?: RequestDraft | null;
}

export async function renderNewRequest({
  prefill,
  draft = null,
  ...options
}: NewRequestOptions = {}) {
  const view = await renderScreen(NewRequestScreen, {
    ...options,
    params: { prefill },
    prepare: environment => {
      environment.device.storedItems.set(DRAFT_KEY, JSON.stringify({ version: 1, draft }));
      options.prepare?.(environment);
    },
  });
  const getStoredDraft = () => JSON.parse(view.device.storedItems.get(DRAFT_KEY) ?? '{}').draft;
  return { ...view, getStoredDraft };
}

/** Fills in the required fields, by default with a valid request above the limit. */
export function fillRequestForm({
  amount = '89',
  title = 'Rain jacket',
  category = 'Clothing',
} = {}) {
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  fireEvent.changeText(screen.getByLabelText('What is it?'), title);
  fireEvent.press(screen.getByRole('radio', { name: category }));
  return flushPromises();
}

export function getSubmitButton() {
  return screen.getByRole('button', { name: /^(Ask Sam|Let Sam know)$/ });
}
