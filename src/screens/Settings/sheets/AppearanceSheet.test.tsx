import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { failStorageWrites } from '../../../../test/fakes/fakeStorage';
import { renderSettingsSheet } from '../../../../test/renderSettingsSheet';

beforeEach(startFakeClock);

it('checks the current appearance', async () => {
  await renderSettingsSheet('Appearance, System');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('System');
});

it.each(['Light', 'Dark'])('returns to Settings with the appearance %s', async name => {
  const { user } = await renderSettingsSheet('Appearance, System');

  await user.press(screen.getByRole('radio', { name }));

  expect(screen.getByRole('button', { name: `Appearance, ${name}` })).toBeOnTheScreen();
});

it('says when the appearance cannot be stored', async () => {
  const { services, user } = await renderSettingsSheet('Appearance, System');
  failStorageWrites(services);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
