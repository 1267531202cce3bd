import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '../theme/useTheme';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const STORAGE_KEY = 'appearance';

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance(appearance: Appearance): Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders nothing until the stored setting is read, so that the wrong scheme never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keyValueStorage } = useServices();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setCurrentAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    keyValueStorage.getItem(STORAGE_KEY).then(
      stored => setCurrentAppearance(appearances.find(value => value === stored) ?? 'system'),
      () => setCurrentAppearance('system'),
    );
  }, [keyValueStorage]);

  async function setAppearance(newAppearance: Appearance): Promise<void> {
    setCurrentAppearance(newAppearance);
    await keyValueStorage.setItem(STORAGE_KEY, newAppearance);
  }

  if (appearance === null) {
    return null;
  }
  return (
    <AppearanceContext value={{ appearance, setAppearance }}>
      <ColorSchemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
