import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import {
  buildClosedRequest,
  buildCompromiseRequest,
  buildOwnClosedRequest,
  buildOwnRequest,
  buildPausedRequest,
  buildRequest,
} from '../../../../test/factories/requests';
import { failStorageWrites } from '../../../../test/fakes/fakeStorage';
import { pressTwice } from '../../../../test/gestures';
import { renderRequestDetail } from '../../../../test/renderRequest';

beforeEach(startFakeClock);

describe('an action with a sheet', () => {
  it.each([
    { name: 'Yes', answer: 'approve' },
    { name: 'No', answer: 'decline' },
    { name: 'Yes with conditions', answer: 'approve_with_conditions' },
    { name: 'Suggest compromise', answer: 'propose_compromise' },
  ])('$name opens the Respond sheet with $answer', async ({ name, answer }) => {
    const { user, getCurrentRoute } = await renderRequestDetail(buildRequest());

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Respond',
      params: { request: { id: 'request-1' }, answer },
    });
  });

  it.each(['Pause', 'Withdraw'])('%s opens the sheet of that name', async name => {
    const { user, getCurrentRoute } = await renderRequestDetail(buildOwnRequest());

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toMatchObject({ name, params: { request: { id: 'request-1' } } });
  });
});

describe('an action without a sheet', () => {
  it.each([
    { name: 'Accept compromise', buildItem: buildCompromiseRequest, action: 'accept_compromise' },
    { name: 'Reject compromise', buildItem: buildCompromiseRequest, action: 'reject_compromise' },
    { name: 'End pause', buildItem: buildPausedRequest, action: 'resume' },
    { name: 'Mark as bought', buildItem: buildOwnClosedRequest, action: 'mark_bought' },
  ])('$name sends $action with the displayed version', async ({ name, buildItem, action }) => {
    const { api, user } = await renderRequestDetail(buildItem({ version: 4 }));

    await user.press(screen.getByRole('button', { name }));

    expect(api.getBodies('POST /requests/:id/transition')).toEqual([
      { action, version: 4, eventId: expect.any(String) },
    ]);
  });

  it('is sent once for a double tap', async () => {
    const { api } = await renderRequestDetail(buildCompromiseRequest());

    await pressTwice(screen.getByRole('button', { name: 'Accept compromise' }));

    expect(api.getCalls('POST /requests/:id/transition')).toHaveLength(1);
  });

  it('shows an error when it cannot be stored', async () => {
    const { services, user } = await renderRequestDetail(buildCompromiseRequest());
    failStorageWrites(services);

    await user.press(screen.getByRole('button', { name: 'Accept compromise' }));

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('reloads the request and says so when the partner acted first', async () => {
    const { api, serverData, user } = await renderRequestDetail(buildPausedRequest());
    serverData.requests = [buildClosedRequest({ status: 'withdrawn', version: 3 })];
    api.failRoute('POST /requests/:id/transition', 'version_conflict');

    await user.press(screen.getByRole('button', { name: 'End pause' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Your partner just acted on this.');
    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('Save as rule', () => {
  it.each([
    { terms: { conditions: 'After payday' }, text: 'After payday' },
    { terms: { compromiseNote: 'Second-hand first' }, text: 'Second-hand first' },
    { terms: {}, text: '' },
  ])('starts the agreement with "$text"', async ({ terms, text }) => {
    const { user, getCurrentRoute } = await renderRequestDetail(buildClosedRequest(terms));

    await user.press(screen.getByRole('button', { name: 'Save as rule' }));

    expect(getCurrentRoute()).toEqual({
      name: 'AddAgreement',
      params: { text, sourceRequestId: 'request-1' },
    });
  });
});

describe('Ask again', () => {
  it('prefills New Request', async () => {
    const request = buildOwnClosedRequest({ reason: 'Mine broke.' });
    const { user, getCurrentRoute } = await renderRequestDetail(request);

    await user.press(screen.getByRole('button', { name: 'Ask again' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'NewRequest',
      params: {
        prefill: {
          title: 'Wireless headphones',
          amountMinor: 24900,
          categoryId: 'electronics',
          reason: 'Mine broke.',
        },
      },
    });
  });
});
