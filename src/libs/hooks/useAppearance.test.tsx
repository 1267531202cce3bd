import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import {
  createEnvironment,
  flushPromises,
  type EnvironmentOptions,
} from '../../../test/environment';
import { useTheme } from '../theme/useTheme';
import { AppearanceProvider, useAppearance } from './useAppearance';
import { ServicesProvider } from './useServices';

async function renderAppearance(options?: EnvironmentOptions) {
  const { device, services } = await createEnvironment(options);

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </ServicesProvider>
    );
  }

  const { result } = renderHook(() => ({ ...useAppearance(), ...useTheme() }), {
    wrapper: Providers,
  });
  await flushPromises();
  return { device, result };
}

it('follows the system by default', async () => {
  const { result } = await renderAppearance();

  expect(result.current.appearance).toBe('system');
});

it.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
  ['sepia', 'dark', 'dark'],
] as const)(
  'resolves the stored value %s on a %s system to %s',
  async (stored, system, expected) => {
    jest.mocked(useColorScheme).mockReturnValue(system);

    const { result } = await renderAppearance({
      prepare: ({ device }) => device.storedItems.set('appearance', stored),
    });

    expect(result.current.colorScheme).toBe(expected);
  },
);

it('follows the system when storage is unreadable', async () => {
  const { result } = await renderAppearance({
    prepare: ({ services }) =>
      jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error')),
  });

  expect(result.current.appearance).toBe('system');
});

it('renders no children until the stored value is read', async () => {
  const { result } = await renderAppearance({
    prepare: ({ services }) =>
      jest.spyOn(services.keyValueStorage, 'getItem').mockReturnValue(new Promise(() => {})),
  });

  expect(result.current).toBeNull();
});

it('applies a new appearance', async () => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  const { result } = await renderAppearance();

  await act(() => result.current.setAppearance('dark'));

  expect(result.current.colorScheme).toBe('dark');
});

it('stores a new appearance', async () => {
  const { device, result } = await renderAppearance();

  await act(() => result.current.setAppearance('dark'));

  expect(device.storedItems.get('appearance')).toBe('dark');
});
