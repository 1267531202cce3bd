import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildNotification } from '../../../test/factories/notifications';
import { buildOwnClosedRequest, buildRequest } from '../../../test/factories/requests';
import { renderApp } from '../../../test/renderApp';
import { fillRequestForm, getSubmitButton } from '../../../test/renderNewRequest';

const DROPPED_TITLE = 'Your request “Rain jacket” wasn’t sent.';

beforeEach(startFakeClock);

it('says yes in two taps', async () => {
  const { user } = await renderApp({ requests: [buildRequest()] });

  await user.press(screen.getByRole('button', { name: 'Yes to Wireless headphones' }));
  await user.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(screen.getByText('You both agreed')).toBeOnTheScreen();
});

it('opens the request of a pressed notice', async () => {
  const { user } = await renderApp({
    requests: [buildOwnClosedRequest()],
    notifications: [buildNotification()],
  });

  await user.press(screen.getByRole('button', { name: 'Sam said yes to “Wireless headphones”.' }));

  expect(screen.getByRole('heading', { name: 'Wireless headphones' })).toBeOnTheScreen();
});

describe('a request created offline', () => {
  async function createRequestOffline() {
    const view = await renderApp();
    await view.device.setOnline(false);
    await view.user.press(screen.getByRole('button', { name: 'New Request' }));
    await fillRequestForm({ amount: '89', title: 'Rain jacket' });
    await view.user.press(getSubmitButton());
    return view;
  }

  async function createRefusedRequest() {
    const view = await createRequestOffline();
    await view.user.press(screen.getByRole('button', { name: 'Back' }));
    view.api.failRoute('POST /requests', 'validation_failed');
    await view.device.setOnline(true);
    return view;
  }

  it('is listed as Sending…', async () => {
    const { user } = await createRequestOffline();

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(
      screen.getByRole('button', { name: 'Rain jacket, $89.00, Sending…, Now' }),
    ).toBeOnTheScreen();
  });

  it('gets the server’s status on reconnect', async () => {
    const { device, user } = await createRequestOffline();
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await device.setOnline(true);

    expect(screen.getByText('Waiting for Sam')).toBeOnTheScreen();
  });

  it('leaves Home empty after Stop sending', async () => {
    const { user } = await createRequestOffline();

    await user.press(screen.getByRole('button', { name: 'Stop sending' }));

    expect(screen.getByText('No open decisions. Start one before you buy.')).toBeOnTheScreen();
  });

  it('is named with the cause if the server refuses it', async () => {
    await createRefusedRequest();

    expect(screen.getByText(DROPPED_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Something you entered isn’t valid/);
  });

  it('can be edited after the server refused it', async () => {
    const { user } = await createRefusedRequest();

    await user.press(screen.getByRole('button', { name: 'Edit and send again' }));

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Rain jacket');
  });

  it('loses its notice once it is sent again', async () => {
    const { api, user } = await createRefusedRequest();
    api.restoreRoute('POST /requests');
    await user.press(screen.getByRole('button', { name: 'Edit and send again' }));

    await user.press(screen.getByRole('button', { name: 'Ask Sam' }));

    expect(screen.queryByText(DROPPED_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it('can be dismissed after the server refused it', async () => {
    const { user } = await createRefusedRequest();

    await user.press(screen.getByRole('button', { name: `Dismiss: ${DROPPED_TITLE}` }));

    expect(screen.queryByText(DROPPED_TITLE)).not.toBeOnTheScreen();
  });
});

describe('an answer given offline', () => {
  async function answerOffline() {
    const view = await renderApp({ requests: [buildRequest()] });
    await view.device.setOnline(false);
    await view.user.press(screen.getByRole('button', { name: 'Yes to Wireless headphones' }));
    await view.user.paste(screen.getByLabelText('Note (optional)'), 'Enjoy them');
    await view.user.press(screen.getByRole('button', { name: 'Confirm' }));
    await view.user.press(screen.getByRole('button', { name: 'Back' }));
    return view;
  }

  it('moves the request out of Needs your answer', async () => {
    await answerOffline();

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Needs your answer' })).not.toBeOnTheScreen();
  });

  it('keeps its note in the notice of a conflict', async () => {
    const { api, device } = await answerOffline();
    api.failRoute('POST /requests/:id/transition', 'version_conflict');

    await device.setOnline(true);

    expect(screen.getByRole('alert')).toHaveTextContent('Your partner just acted on this.');
    expect(screen.getByText('“Enjoy them”')).toBeOnTheScreen();
  });
});
