import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../../test/clock';
import { advanceTime } from '../../../../test/environment';
import { buildOwnRequest } from '../../../../test/factories/requests';
import { renderRequestDetail } from '../../../../test/renderRequest';

const REMINDER = { name: 'Send a gentle reminder' };

function renderReminder({ remainingMinutes = 0 } = {}) {
  const reminderAvailableAt = getTimestamp({ minutes: remainingMinutes });
  return renderRequestDetail(buildOwnRequest({ reminderAvailableAt }));
}

beforeEach(startFakeClock);

it('says from when a reminder can be sent', async () => {
  await renderReminder({ remainingMinutes: 60 });

  expect(screen.getByText('From 10:41 AM you can send one gentle reminder.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', REMINDER)).not.toBeOnTheScreen();
});

it('appears when that time arrives', async () => {
  await renderReminder({ remainingMinutes: 1 });

  await advanceTime(60_000);

  expect(screen.getByRole('button', REMINDER)).toBeEnabled();
});

it('sends the reminder', async () => {
  const { api, user } = await renderReminder();

  await user.press(screen.getByRole('button', REMINDER));

  expect(api.getCalls('POST /requests/:id/reminder')).toMatchObject([{ id: 'request-1' }]);
});

it('is busy until the server responds', async () => {
  const { api, user } = await renderReminder();
  api.holdResponses('POST /requests/:id/reminder');

  await user.press(screen.getByRole('button', REMINDER));

  expect(screen.getByRole('button', REMINDER)).toBeBusy();
});

it('is removed once the reminder is sent', async () => {
  const { user } = await renderReminder();

  await user.press(screen.getByRole('button', REMINDER));

  expect(screen.queryByRole('button', REMINDER)).not.toBeOnTheScreen();
});

it('says that a reminder needs a connection', async () => {
  const { device, user } = await renderReminder();
  await device.setOnline(false);

  await user.press(screen.getByRole('button', REMINDER));

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});
