import { screen } from '@testing-library/react-native';

import type { EnvironmentOptions } from './environment';
import { renderApp } from './renderApp';

/** Renders the whole app, and opens the sheet of the button `buttonName` in Settings. */
export async function renderSettingsSheet(buttonName: string, options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  await app.user.press(screen.getByRole('button', { name: buttonName }));
  return app;
}
