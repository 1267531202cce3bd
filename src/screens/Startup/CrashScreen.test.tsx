import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { renderScreen } from '../../../test/renderScreen';

beforeEach(startFakeClock);

// React logs every error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

async function renderCrashedApp() {
  const getText = jest.fn((): string => {
    throw new Error('render failed');
  });
  const view = await renderScreen(() => <Text>{getText()}</Text>);
  return { ...view, getText };
}

it('replaces a screen that throws while rendering', async () => {
  await renderCrashedApp();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  const { services } = await renderCrashedApp();

  expect(services.splashScreen.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('starts the app again on Retry', async () => {
  const { getText, user } = await renderCrashedApp();
  getText.mockReturnValue('Recovered');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
