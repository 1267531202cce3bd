import { act, renderHook } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { ToastProvider, useToast, useVisibleToast } from './useToast';

beforeEach(startFakeClock);

function renderVisibleToast() {
  const { result } = renderHook(() => ({ ...useToast(), toast: useVisibleToast() }), {
    wrapper: ToastProvider,
  });
  act(() => result.current.showToast({ message: 'Code copied.' }));
  return result;
}

it('shows a toast until five seconds have passed', async () => {
  const result = renderVisibleToast();

  await advanceTime(4999);

  expect(result.current.toast).toEqual({ message: 'Code copied.' });
});

it('hides a toast after five seconds', async () => {
  const result = renderVisibleToast();

  await advanceTime(5000);

  expect(result.current.toast).toBeNull();
});

it('hides a toast on request', () => {
  const result = renderVisibleToast();

  act(() => result.current.hideToast());

  expect(result.current.toast).toBeNull();
});

it('restarts the timeout when a toast replaces another', async () => {
  const result = renderVisibleToast();
  await advanceTime(4000);

  act(() => result.current.showToast({ message: 'We sent a new code.' }));
  await advanceTime(4000);

  expect(result.current.toast).toEqual({ message: 'We sent a new code.' });
});

it('does not re-render the component that shows a toast', () => {
  const useToastSpy = jest.fn(useToast);
  const { result } = renderHook(useToastSpy, { wrapper: ToastProvider });

  act(() => result.current.showToast({ message: 'Code copied.' }));

  expect(useToastSpy).toHaveBeenCalledTimes(1);
});
