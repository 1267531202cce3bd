import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../../test/clock';
import { ALEX, buildMe, buildPastCouple } from '../../../../test/factories/accounts';
import {
  buildClosedRequest,
  buildEvent,
  buildOwnRequest,
  buildPausedRequest,
  buildRequest,
} from '../../../../test/factories/requests';
import { renderRequestDetail } from '../../../../test/renderRequest';
import type { RequestEvent } from '../../../types/api.generated';

beforeEach(startFakeClock);

describe('events', () => {
  it.each([
    ['Sam asked · over the limit', 'over_limit'],
    ['Sam asked · always-ask category', 'always_ask'],
    ['Sam asked · no limit set', 'no_limit'],
    ['Sam asked · by choice', 'manual'],
    ['Sam asked', null],
  ] as const)('starts with "%s" for the reason %s', async (expected, askReason) => {
    await renderRequestDetail(buildRequest({ askReason }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each<[string, Partial<RequestEvent>]>([
    ['Approved automatically', { type: 'auto_approved', actorId: 'system' }],
    ['Sam said yes', { type: 'answered', answer: 'approved' }],
    ['You said yes', { type: 'answered', answer: 'approved', actorId: ALEX.id }],
    ['Sam said yes, with conditions', { type: 'answered', answer: 'approved_with_conditions' }],
    ['Sam said no', { type: 'answered', answer: 'declined' }],
    ['Sam suggested a compromise', { type: 'compromise_proposed' }],
    ['Sam suggested $120.00', { type: 'compromise_proposed', compromiseAmountMinor: 12000 }],
    ['Sam accepted the compromise', { type: 'compromise_accepted' }],
    ['Sam rejected the compromise', { type: 'compromise_rejected' }],
    ['Sam paused for 1 hour', { type: 'paused', durationHours: 1 }],
    ['Sam paused for 1 day', { type: 'paused', durationHours: 24 }],
    ['Sam paused for 3 days', { type: 'paused', durationHours: 72 }],
    ['Sam ended the pause', { type: 'resumed' }],
    ['The pause ended', { type: 'resumed', actorId: 'system' }],
    ['Sam withdrew the request', { type: 'withdrawn' }],
    ['Withdrawn when the couple ended', { type: 'withdrawn', actorId: 'system' }],
    ['Sam bought it', { type: 'bought' }],
    ['Sam wrote', { type: 'commented', note: 'Which colour?' }],
    ['“Which colour?”', { type: 'commented', note: 'Which colour?' }],
    ['Sam sent a gentle reminder', { type: 'reminded' }],
  ])('shows "%s"', async (expected, event) => {
    await renderRequestDetail(buildRequest({ events: [buildEvent(event)] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the terms of a rejected compromise, oldest event first', async () => {
    const events = [
      buildEvent({ type: 'compromise_proposed', compromiseAmountMinor: 12000, note: 'Used?' }),
      buildEvent({ type: 'compromise_rejected', actorId: ALEX.id }),
    ];

    await renderRequestDetail(buildOwnRequest({ events }));

    expect(screen.root).toHaveTextContent(/Sam suggested \$120\.00.*“Used\?”.*You rejected the/);
  });

  it.each([
    { offset: { minutes: -12 }, expected: '9:29 AM' },
    { offset: { days: -6 }, expected: 'Wed' },
    { offset: { days: -7 }, expected: 'Jul 7' },
    { offset: { years: -1 }, expected: 'Jul 14, 2025' },
  ])('dates an event at $offset as $expected', async ({ offset, expected }) => {
    await renderRequestDetail(buildRequest({ events: [buildEvent({ at: getTimestamp(offset) })] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    { eventIds: ['a'], expected: '1 pause' },
    { eventIds: ['a', 'b'], expected: '2 pauses' },
  ])('counts $expected', async ({ eventIds, expected }) => {
    const events = eventIds.map(id => buildEvent({ id, type: 'paused', durationHours: 1 }));

    await renderRequestDetail(buildRequest({ events }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the partner of the request’s couple, not the current one', async () => {
    const request = buildClosedRequest({ coupleId: 'past-couple', requesterId: 'robin' });

    await renderRequestDetail(request, { me: buildMe({ pastCouples: [buildPastCouple()] }) });

    expect(screen.getByText('Robin asked · over the limit')).toBeOnTheScreen();
  });
});

describe('a queued action', () => {
  it('is on its way while the server has not responded', async () => {
    const { api, user } = await renderRequestDetail(buildPausedRequest());
    api.holdResponses('POST /requests/:id/transition');

    await user.press(screen.getByRole('button', { name: 'End pause' }));

    expect(screen.getByText('Your update is on its way')).toBeOnTheScreen();
  });

  it('is waiting for a connection while offline', async () => {
    const { device, user } = await renderRequestDetail(buildPausedRequest());
    await device.setOnline(false);

    await user.press(screen.getByRole('button', { name: 'End pause' }));

    expect(screen.getByText('Your update is waiting for a connection')).toBeOnTheScreen();
  });
});

describe('of a request that is known from a list', () => {
  it('is a skeleton below the request while it loads', async () => {
    await renderRequestDetail(buildRequest(), {
      prepare: ({ api }) => api.holdResponses('GET /requests/:id'),
    });

    expect(screen.getByRole('heading', { name: 'Wireless headphones' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const { api, user } = await renderRequestDetail(buildRequest(), {
      prepare: environment => environment.api.failRoute('GET /requests/:id', 'bad_request'),
    });
    api.restoreRoute('GET /requests/:id');

    await user.press(
      screen.getByRole('button', { name: 'The timeline couldn’t be loaded. Retry' }),
    );

    expect(screen.getByText('Sam asked · over the limit')).toBeOnTheScreen();
  });
});

describe('the question button', () => {
  it.each([
    { role: 'responder', request: buildRequest(), name: 'Ask a question' },
    { role: 'requester', request: buildOwnRequest(), name: 'Add a note' },
  ])('opens the sheet as "$name" for the $role', async ({ request, name }) => {
    const { user, getCurrentRoute } = await renderRequestDetail(request);

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute().name).toBe('Question');
  });

  it('is hidden during a pause', async () => {
    await renderRequestDetail(buildPausedRequest());

    expect(screen.queryByRole('button', { name: 'Ask a question' })).not.toBeOnTheScreen();
  });
});
