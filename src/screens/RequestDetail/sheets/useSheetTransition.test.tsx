import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import {
  buildClosedRequest,
  buildEvent,
  buildPausedRequest,
  buildRequest,
} from '../../../../test/factories/requests';
import { failStorageWrites } from '../../../../test/fakes/fakeStorage';
import { pressTwice } from '../../../../test/gestures';
import { publishRequest, renderRequestRoute } from '../../../../test/renderRequest';
import { RespondSheet } from './RespondSheet';

const TRANSITION_ROUTE = 'POST /requests/:id/transition';

async function renderSheetWithNote() {
  const view = await renderRequestRoute(RespondSheet, buildRequest(), { answer: 'approve' });
  await view.user.paste(screen.getByLabelText('Note (optional)'), 'Enjoy them');
  return view;
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm' });
}

beforeEach(startFakeClock);

describe('submitting', () => {
  it('sends one transition for a double tap', async () => {
    const { api } = await renderSheetWithNote();

    await pressTwice(getConfirmButton());

    expect(api.getCalls(TRANSITION_ROUTE)).toHaveLength(1);
  });

  it('does not report the user’s own transition as the partner’s', async () => {
    const { user } = await renderSheetWithNote();

    await user.press(getConfirmButton());

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('sends an answer that was given offline on reconnect', async () => {
    const { api, device, user } = await renderSheetWithNote();
    await device.setOnline(false);
    await user.press(getConfirmButton());

    await device.setOnline(true);

    expect(api.getBodies(TRANSITION_ROUTE)).toMatchObject([
      { action: 'approve', note: 'Enjoy them' },
    ]);
  });
});

describe('when the transition cannot be stored', () => {
  it('shows an error and keeps the note', async () => {
    const { services, user } = await renderSheetWithNote();
    failStorageWrites(services);

    await user.press(getConfirmButton());

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Enjoy them');
  });

  it('sends it on the next attempt', async () => {
    const { api, services, user } = await renderSheetWithNote();
    const failingWrite = failStorageWrites(services);
    await user.press(getConfirmButton());
    failingWrite.mockRestore();

    await user.press(getConfirmButton());

    expect(api.getCalls(TRANSITION_ROUTE)).toHaveLength(1);
  });
});

describe('when the partner acts while the sheet is open', () => {
  it('says so and keeps the note', async () => {
    const view = await renderSheetWithNote();

    await publishRequest(view, buildPausedRequest());

    expect(screen.getByRole('alert')).toHaveTextContent('Your partner just acted on this.');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Enjoy them');
  });

  it('disables Confirm if the action is no longer available', async () => {
    const view = await renderSheetWithNote();

    await publishRequest(view, buildClosedRequest({ status: 'withdrawn' }));

    expect(getConfirmButton()).toBeDisabled();
  });

  it('sends the new version if the action is still available', async () => {
    const view = await renderSheetWithNote();
    await publishRequest(view, buildRequest({ version: 3 }));

    await view.user.press(getConfirmButton());

    expect(view.api.getBodies(TRANSITION_ROUTE)).toMatchObject([{ version: 3 }]);
  });

  it('reports no conflict for a note', async () => {
    const view = await renderSheetWithNote();
    const events = [buildEvent(), buildEvent({ type: 'commented', note: 'In black' })];

    await publishRequest(view, buildRequest({ events }));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
