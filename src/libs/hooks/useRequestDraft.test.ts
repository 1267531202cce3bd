import { act } from '@testing-library/react-native';

import { buildDraft } from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { useRequestDraft } from './useRequestDraft';

it('restores the typed text after a restart', async () => {
  const { result, restartApp } = await renderAppHook(useRequestDraft);
  await act(async () => result.current.saveDraft(buildDraft({ amount: '12,' })));

  const restartedResult = await restartApp();

  expect(restartedResult.current.initialDraft?.amount).toBe('12,');
});

it('has no draft once it is cleared', async () => {
  const { result, restartApp } = await renderAppHook(useRequestDraft);
  await act(async () => result.current.saveDraft(buildDraft()));
  await act(async () => result.current.saveDraft(null));

  const restartedResult = await restartApp();

  expect(restartedResult.current.initialDraft).toBeNull();
});

it('opens a version 1 draft', async () => {
  const storedDraft = `{"version": 1, "draft": {"title": "Lamp", "amount": "", "categoryId": "",
    "reason": "", "link": "", "manual": true, "photoPath": null}}`;

  const { result } = await renderAppHook(useRequestDraft, {
    prepare: ({ device }) => device.storedItems.set('users/alex/draft', storedDraft),
  });

  expect(result.current.initialDraft).toMatchObject({ title: 'Lamp', manual: true });
});

it('keeps only the draft’s photo of those that were picked', async () => {
  const { device, result, restartApp } = await renderAppHook(useRequestDraft);
  device.files.set('users/alex/uploads/replaced.jpg', new ArrayBuffer(1));
  device.files.set('users/alex/uploads/chosen.jpg', new ArrayBuffer(1));
  await act(async () =>
    result.current.saveDraft(buildDraft({ photoPath: 'users/alex/uploads/chosen.jpg' })),
  );

  await restartApp();

  expect([...device.files.keys()]).toEqual(['users/alex/uploads/chosen.jpg']);
});
