import { act } from '@testing-library/react-native';

import { renderAppHook } from '../../../test/renderAppHook';
import { useMe, useUpdateMe } from './me';

it('keeps a saved name when an older response arrives', async () => {
  const { api, device, result } = await renderAppHook(() => ({
    me: useMe().data,
    update: useUpdateMe(),
  }));
  const releaseResponses = api.holdResponses('GET /me');
  await device.connectSocket();
  await act(async () => result.current.update.mutate({ displayName: 'Alexandra' }));

  await act(async () => releaseResponses());

  expect(result.current.me?.user.displayName).toBe('Alexandra');
});
