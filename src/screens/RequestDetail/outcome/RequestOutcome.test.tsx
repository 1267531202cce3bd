import { act, screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../../test/clock';
import { advanceTime } from '../../../../test/environment';
import { ALEX, SAM } from '../../../../test/factories/accounts';
import { buildNotification } from '../../../../test/factories/notifications';
import {
  buildClosedRequest,
  buildCompromiseRequest,
  buildEvent,
  buildOwnClosedRequest,
  buildOwnRequest,
  buildPausedRequest,
  buildRequest,
} from '../../../../test/factories/requests';
import { publishRequest, renderRequestDetail } from '../../../../test/renderRequest';

beforeEach(startFakeClock);

describe('a closed request', () => {
  it.each([
    { status: 'approved', terms: {}, expected: 'That’s two yeses.' },
    {
      status: 'approved_with_conditions',
      terms: { conditions: 'after payday' },
      expected: '“after payday”',
    },
    {
      status: 'compromise_accepted',
      terms: { compromiseNote: 'Second-hand' },
      expected: '“Second-hand”',
    },
  ] as const)('that is $status is an agreement: $expected', async ({ status, terms, expected }) => {
    await renderRequestDetail(buildClosedRequest({ status, ...terms }));

    expect(screen.getByText('You both agreed')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the limit at the time of its auto-approval', async () => {
    await renderRequestDetail(
      buildClosedRequest({ status: 'auto_approved', approvalLimitMinor: 30000 }),
    );

    expect(screen.getByText('It was within your $300.00 limit.')).toBeOnTheScreen();
  });

  it.each([
    { requesterId: ALEX.id, expected: 'Sam said no this time' },
    { requesterId: SAM.id, expected: 'You said no this time' },
  ])('of $requesterId that is declined reads "$expected"', async ({ requesterId, expected }) => {
    await renderRequestDetail(buildClosedRequest({ status: 'declined', requesterId }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each(['approved', 'declined'] as const)(
    'that is %s shows the answer’s note once',
    async status => {
      const events = [buildEvent({ type: 'answered', answer: status, note: 'Thanks' })];

      await renderRequestDetail(buildClosedRequest({ status, events }));

      expect(screen.getAllByText('“Thanks”').length).toBe(1);
    },
  );
});

describe('a compromise', () => {
  it('shows its amount and note', async () => {
    await renderRequestDetail(buildCompromiseRequest());

    expect(screen.getByText('$120.00')).toBeOnTheScreen();
    expect(screen.getByText('Last year’s model')).toBeOnTheScreen();
  });

  it.each([
    { requesterId: ALEX.id, expected: 'Sam suggests' },
    { requesterId: SAM.id, expected: 'You suggested' },
  ])('on a request of $requesterId reads "$expected"', async ({ requesterId, expected }) => {
    await renderRequestDetail(buildCompromiseRequest({ requesterId }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('a pause', () => {
  it('counts down', async () => {
    const pauseUntil = getTimestamp({ hours: 21, minutes: 5 });
    await renderRequestDetail(buildPausedRequest({ pauseUntil }));

    await advanceTime(60_000);

    expect(screen.getByText('21 h 04 min left')).toBeOnTheScreen();
  });

  it('says when it ends', async () => {
    await renderRequestDetail(buildPausedRequest({ pauseUntil: getTimestamp({ hours: 24 }) }));

    expect(screen.getByText('Until Wed 9:41 AM')).toBeOnTheScreen();
  });

  it('shows the latest pause’s note above the timeline', async () => {
    const events = [
      buildEvent({ id: 'event-1', type: 'paused', durationHours: 1, note: 'First' }),
      buildEvent({ id: 'event-2', type: 'paused', durationHours: 1, note: 'Second' }),
    ];

    await renderRequestDetail(buildPausedRequest({ events }));

    const notes = screen.getAllByText(/^“/).map(note => note.props.children);
    expect(notes).toEqual(['“Second”', '“First”']);
  });

  it('enables the answers when it expires', async () => {
    const request = buildPausedRequest({ pauseUntil: getTimestamp({ minutes: 1 }) });
    const { serverData } = await renderRequestDetail(request);
    serverData.requests = [buildRequest({ version: 3 })];

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Yes' })).toBeEnabled();
  });

  it('waits for the server when it expires offline', async () => {
    const request = buildPausedRequest({ pauseUntil: getTimestamp({ minutes: 1 }) });
    const { device } = await renderRequestDetail(request);
    await device.setOnline(false);

    await advanceTime(60_000);

    expect(screen.getByText('The pause is ending')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Yes' })).toBeDisabled();
  });
});

describe('the celebration', () => {
  it('plays when the agreement arrives on the open screen', async () => {
    const view = await renderRequestDetail(buildOwnRequest());

    await publishRequest(view, buildOwnClosedRequest());

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  it.each(['GET /requests/:id', 'GET /notifications'] as const)(
    'plays for an unread agreement when %s responds last',
    async route => {
      let releaseResponses = () => {};
      await renderRequestDetail(buildOwnClosedRequest(), {
        notifications: [buildNotification({ type: 'request_approved' })],
        prepare: ({ api }) => (releaseResponses = api.holdResponses(route)),
      });

      await act(async () => releaseResponses());

      expect(screen.getByTestId('confetti')).toBeOnTheScreen();
    },
  );

  it.each([
    { notice: 'no notice', notifications: [] },
    {
      notice: 'a notice about another request',
      notifications: [buildNotification({ requestId: 'request-2' })],
    },
    {
      notice: 'a notice about its purchase',
      notifications: [buildNotification({ type: 'request_bought' })],
    },
  ])('does not play for an earlier agreement with $notice', async ({ notifications }) => {
    await renderRequestDetail(buildClosedRequest(), { notifications });

    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  it('does not play for a no', async () => {
    const view = await renderRequestDetail(buildOwnRequest());

    await publishRequest(view, buildOwnClosedRequest({ status: 'declined' }));

    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });
});
