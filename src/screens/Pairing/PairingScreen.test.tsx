import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildPastCouple, buildUnpairedMe } from '../../../test/factories/accounts';
import { buildNotification } from '../../../test/factories/notifications';
import { renderScreen } from '../../../test/renderScreen';
import { storeUnsentRequest } from '../../../test/storeUnsentRequest';
import { PairingScreen } from './PairingScreen';

beforeEach(startFakeClock);

function renderPairing(options?: EnvironmentOptions) {
  return renderScreen(PairingScreen, { me: buildUnpairedMe(), ...options });
}

it.each([
  ['Create couple', 'CreateCouple'],
  ['Join', 'JoinCouple'],
])('opens the screen of the option "%s"', async (name, expectedRoute) => {
  const { getCurrentRoute, user } = await renderPairing();

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

it('says that pairing needs a connection', async () => {
  const { device } = await renderPairing();

  await device.setOnline(false);

  expect(screen.getByText('You’re offline. Pairing needs a connection.')).toBeOnTheScreen();
});

it('has no list of past couples for a new account', async () => {
  await renderPairing();

  expect(screen.queryByRole('heading', { name: 'Past couples' })).not.toBeOnTheScreen();
});

describe('after the partner left', () => {
  const NOTICE = 'Robin left your couple. You can still read your History.';
  const me = buildUnpairedMe({ pastCouples: [buildPastCouple()] });
  const notifications = [
    buildNotification({
      type: 'couple_dissolved',
      coupleId: 'past-couple',
      actorName: 'Robin',
      requestId: null,
    }),
  ];

  it.each([NOTICE, 'History with Robin'])('opens the past History from "%s"', async name => {
    const { getCurrentRoute, user } = await renderPairing({ me, notifications });

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({ name: 'PastHistory', params: { coupleId: 'past-couple' } });
  });

  it('dismisses the notice', async () => {
    const { user } = await renderPairing({ me, notifications });

    await user.press(screen.getByRole('button', { name: `Dismiss: ${NOTICE}` }));

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  it('shows no notice of a couple whose History is not available', async () => {
    await renderPairing({ me: buildUnpairedMe({ pastCouples: [] }), notifications });

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  it('says why a queued request was not sent', async () => {
    await renderPairing({
      me,
      prepare: environment => {
        storeUnsentRequest(environment);
        environment.api.failRoute('POST /requests', 'couple_not_active');
      },
    });

    expect(screen.getByText('Your request “Rain jacket” wasn’t sent.')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('This couple is no longer active.');
  });
});
