import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildOwnClosedRequest, buildOwnRequest } from '../../../../test/factories/requests';
import { renderApp } from '../../../../test/renderApp';
import { publishRequest, renderRequestRoute } from '../../../../test/renderRequest';
import { WithdrawSheet } from './WithdrawSheet';

const BUTTON_NAMES = ['Withdraw request', 'Withdraw and edit'];

function renderSheet() {
  return renderRequestRoute(WithdrawSheet, buildOwnRequest());
}

beforeEach(startFakeClock);

it.each(BUTTON_NAMES)('withdraws the request on %s', async name => {
  const { api, user } = await renderSheet();

  await user.press(screen.getByRole('button', { name }));

  expect(api.getBodies('POST /requests/:id/transition')).toEqual([
    { action: 'withdraw', version: 1, eventId: expect.any(String) },
  ]);
});

it('closes on Withdraw request', async () => {
  const { user, getCurrentRoute } = await renderSheet();

  await user.press(screen.getByRole('button', { name: 'Withdraw request' }));

  expect(getCurrentRoute().name).toBe('Previous');
});

it.each(BUTTON_NAMES)('disables %s when the partner answers first', async name => {
  const view = await renderSheet();

  await publishRequest(view, buildOwnClosedRequest());

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Your partner just acted on this.');
});

describe('Withdraw and edit', () => {
  async function withdrawAndEdit() {
    const view = await renderApp({ requests: [buildOwnRequest({ hasPhoto: true })] });
    await view.user.press(screen.getByRole('button', { name: /^Wireless headphones/ }));
    await view.user.press(screen.getByRole('button', { name: 'Withdraw' }));
    await view.user.press(screen.getByRole('button', { name: 'Withdraw and edit' }));
    return view;
  }

  it('prefills New Request, photo included', async () => {
    await withdrawAndEdit();

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Wireless headphones');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('249.00');
    expect(screen.getByText('Photo added')).toBeOnTheScreen();
  });

  it('sends the edited request under a new id', async () => {
    const { serverData, user } = await withdrawAndEdit();

    await user.press(screen.getByRole('button', { name: 'Ask Sam' }));

    expect(serverData.requests.map(request => request.status)).toEqual(['pending', 'withdrawn']);
  });

  it('returns to Home when the form is closed', async () => {
    const { user } = await withdrawAndEdit();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});
