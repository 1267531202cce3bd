import { act } from '@testing-library/react-native';

import { renderAppHook } from '../../../test/renderAppHook';
import { useVerifyCode } from '../queries/auth';
import { usePendingLink } from './usePendingLink';

const initialUrl = 'twoyes://join/K7M4QX';

it('keeps the link that started the app across sign-in', async () => {
  const { result } = await renderAppHook(
    () => ({ ...usePendingLink(), verification: useVerifyCode() }),
    { isSignedIn: false, device: { initialUrl } },
  );

  await act(async () =>
    result.current.verification.mutate({ email: 'alex@example.com', code: '012345' }),
  );

  expect(result.current.pendingLink).toBe('twoyes://join/K7M4QX');
});

it('replaces a link with a later one', async () => {
  const { device, result } = await renderAppHook(usePendingLink, { device: { initialUrl } });

  await device.openUrl('twoyes://home');

  expect(result.current.pendingLink).toBe('twoyes://home');
});

it('takes the link of a pressed notification', async () => {
  const { device, result } = await renderAppHook(usePendingLink);

  await device.pressNotification('twoyes://requests/request-1');

  expect(result.current.pendingLink).toBe('twoyes://requests/request-1');
});

it('has no link once it is cleared', async () => {
  const { result } = await renderAppHook(usePendingLink, { device: { initialUrl } });

  act(() => result.current.clearPendingLink());

  expect(result.current.pendingLink).toBeNull();
});
