import { render, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { createEnvironment, flushPromises, type EnvironmentOptions } from './environment';

/** Renders the whole app on a fake device and server. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = await createEnvironment(options);
  render(<App services={environment.services} />);
  await flushPromises();
  return { ...environment, user: userEvent.setup() };
}
