import { screen, within } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { ALEX, buildCouple, buildMe, SAM } from '../../../../test/factories/accounts';
import {
  buildClosedRequest,
  buildCompromiseRequest,
  buildOwnClosedRequest,
  buildOwnRequest,
  buildPausedRequest,
  buildRequest,
} from '../../../../test/factories/requests';
import { renderRequestDetail } from '../../../../test/renderRequest';
import { RequestActions } from './RequestActions';

const APPROVED_STATUSES = [
  'auto_approved',
  'approved',
  'approved_with_conditions',
  'compromise_accepted',
] as const;
const UNAPPROVED_STATUSES = ['declined', 'withdrawn'] as const;

function getActionLabels({ disabled = false } = {}) {
  return within(screen.UNSAFE_getByType(RequestActions))
    .queryAllByRole('button', { disabled })
    .map(button => button.props.accessibilityLabel);
}

beforeEach(startFakeClock);

describe('the responder', () => {
  it('can answer or pause a pending request', async () => {
    await renderRequestDetail(buildRequest());

    expect(getActionLabels()).toEqual([
      'Yes',
      'No',
      'Yes with conditions',
      'Suggest compromise',
      'Pause',
    ]);
  });

  it('can only pause their own compromise', async () => {
    await renderRequestDetail(
      buildCompromiseRequest({ requesterId: SAM.id, availableActions: ['pause'] }),
    );

    expect(getActionLabels()).toEqual(['Pause']);
  });

  it('can only end a pause', async () => {
    await renderRequestDetail(buildPausedRequest());

    expect(getActionLabels()).toEqual(['End pause']);
  });

  it('sees the answers disabled during a pause, with the reason', async () => {
    await renderRequestDetail(buildPausedRequest());

    expect(getActionLabels({ disabled: true })).toEqual(['Yes', 'No']);
    expect(screen.getByText('You can answer when the pause ends.')).toBeOnTheScreen();
  });

  it('sees no disabled answer while their own compromise is paused', async () => {
    await renderRequestDetail(buildPausedRequest({ pausedFromStatus: 'compromise_proposed' }));

    expect(getActionLabels({ disabled: true })).toEqual([]);
  });

  it.each([...APPROVED_STATUSES, ...UNAPPROVED_STATUSES])(
    'can only save a request that is %s as a rule',
    async status => {
      await renderRequestDetail(buildClosedRequest({ status }));

      expect(getActionLabels()).toEqual(['Save as rule']);
    },
  );
});

describe('the requester', () => {
  it('can pause or withdraw a pending request', async () => {
    await renderRequestDetail(buildOwnRequest());

    expect(getActionLabels()).toEqual(['Pause', 'Withdraw']);
  });

  it('can also accept or reject a compromise', async () => {
    await renderRequestDetail(buildCompromiseRequest());

    expect(getActionLabels()).toEqual([
      'Accept compromise',
      'Reject compromise',
      'Pause',
      'Withdraw',
    ]);
  });

  it('can end a pause or withdraw', async () => {
    await renderRequestDetail(
      buildPausedRequest({ requesterId: ALEX.id, availableActions: ['resume', 'withdraw'] }),
    );

    expect(getActionLabels()).toEqual(['End pause', 'Withdraw']);
  });

  it.each([
    { pausedFromStatus: 'pending', expected: [] },
    { pausedFromStatus: 'compromise_proposed', expected: ['Accept compromise'] },
  ] as const)(
    'sees $expected disabled during a pause from $pausedFromStatus',
    async ({ pausedFromStatus, expected }) => {
      await renderRequestDetail(buildPausedRequest({ requesterId: ALEX.id, pausedFromStatus }));

      expect(getActionLabels({ disabled: true })).toEqual(expected);
    },
  );

  it.each(APPROVED_STATUSES)('can mark a request that is %s as bought', async status => {
    await renderRequestDetail(buildOwnClosedRequest({ status }));

    expect(getActionLabels()).toEqual(['Mark as bought', 'Save as rule', 'Ask again']);
  });

  it.each(UNAPPROVED_STATUSES)('can ask again about a request that is %s', async status => {
    await renderRequestDetail(buildOwnClosedRequest({ status, availableActions: [] }));

    expect(getActionLabels()).toEqual(['Save as rule', 'Ask again']);
  });

  it('can mark a request as bought only once', async () => {
    const { user } = await renderRequestDetail(buildOwnClosedRequest());

    await user.press(screen.getByRole('button', { name: 'Mark as bought' }));

    expect(getActionLabels()).toEqual(['Save as rule', 'Ask again']);
  });

  it('has no action on a request of a dissolved couple', async () => {
    const me = buildMe({ couple: null, pastCouples: [buildCouple({ status: 'dissolved' })] });

    await renderRequestDetail(buildOwnClosedRequest(), { me });

    expect(getActionLabels()).toEqual([]);
  });
});

describe('offline', () => {
  async function acceptCompromiseOffline() {
    const view = await renderRequestDetail(buildCompromiseRequest());
    await view.device.setOnline(false);
    await view.user.press(screen.getByRole('button', { name: 'Accept compromise' }));
    return view;
  }

  it('says that changes are sent later', async () => {
    const { device } = await renderRequestDetail(buildRequest());

    await device.setOnline(false);

    expect(screen.getByText(/^You’re offline. We’ll send your changes/)).toBeOnTheScreen();
  });

  it('shows Sending… instead of a predicted outcome', async () => {
    await acceptCompromiseOffline();

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(screen.queryByText('You both agreed')).not.toBeOnTheScreen();
  });

  it('offers only Stop sending while an action is queued', async () => {
    await acceptCompromiseOffline();

    expect(getActionLabels()).toEqual(['Stop sending']);
  });

  it('shows the outcome after reconnecting', async () => {
    const { device } = await acceptCompromiseOffline();

    await device.setOnline(true);

    expect(screen.getByText('Compromise accepted')).toBeOnTheScreen();
  });

  it('never sends a stopped action', async () => {
    const { api, device, user } = await acceptCompromiseOffline();
    await user.press(screen.getByRole('button', { name: 'Stop sending' }));

    await device.setOnline(true);

    expect(api.getCalls('POST /requests/:id/transition')).toEqual([]);
  });

  it('offers a stopped action again', async () => {
    const { user } = await acceptCompromiseOffline();

    await user.press(screen.getByRole('button', { name: 'Stop sending' }));

    expect(screen.getByRole('button', { name: 'Accept compromise' })).toBeEnabled();
  });
});
