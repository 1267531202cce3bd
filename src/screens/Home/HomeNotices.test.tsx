import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildMe, buildUser } from '../../../test/factories/accounts';
import { buildNotification } from '../../../test/factories/notifications';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

const APPROVAL_TEXT = 'Sam said yes to “Wireless headphones”.';

const fiveNotifications = ['a', 'b', 'c', 'd', 'e'].map(id => buildNotification({ id }));

beforeEach(startFakeClock);

describe('notices', () => {
  it('shows an outcome that the user has not seen', async () => {
    await renderScreen(HomeScreen, { notifications: [buildNotification()] });

    expect(screen.getByRole('button', { name: APPROVAL_TEXT })).toBeOnTheScreen();
  });

  it('shows the partner’s auto-approval without a refresh', async () => {
    const { device, serverData } = await renderScreen(HomeScreen);
    serverData.notifications = [buildNotification({ type: 'request_auto_approved' })];

    await device.receiveChange({ type: 'request', id: 'request-1' });

    expect(screen.getByText('Sam’s “Wireless headphones” was auto-approved.')).toBeOnTheScreen();
  });

  it('removes a dismissed notice', async () => {
    const { user } = await renderScreen(HomeScreen, { notifications: [buildNotification()] });

    await user.press(screen.getByRole('button', { name: `Dismiss: ${APPROVAL_TEXT}` }));

    expect(screen.queryByText(APPROVAL_TEXT)).not.toBeOnTheScreen();
  });

  it('removes a pressed notice that has nothing to open', async () => {
    const notification = buildNotification({ type: 'partner_joined', requestId: null });
    const { user } = await renderScreen(HomeScreen, { notifications: [notification] });

    await user.press(screen.getByRole('button', { name: /^Sam joined/ }));

    expect(screen.queryByText(/^Sam joined/)).not.toBeOnTheScreen();
  });

  it('shows three notices at first', async () => {
    await renderScreen(HomeScreen, { notifications: fiveNotifications });

    expect(screen.getAllByText(APPROVAL_TEXT)).toHaveLength(3);
  });

  it('shows the other notices on request', async () => {
    const { user } = await renderScreen(HomeScreen, { notifications: fiveNotifications });

    await user.press(screen.getByRole('button', { name: 'Show 2 more' }));

    expect(screen.getAllByText(APPROVAL_TEXT)).toHaveLength(5);
  });

  it('includes the hidden notices in Dismiss all', async () => {
    const { api, user } = await renderScreen(HomeScreen, { notifications: fiveNotifications });

    await user.press(screen.getByRole('button', { name: 'Dismiss all' }));

    expect(api.getBodies('POST /notifications/read')).toEqual([{ ids: ['a', 'b', 'c', 'd', 'e'] }]);
  });
});

describe('notification banner', () => {
  it('is hidden while notifications arrive', async () => {
    await renderScreen(HomeScreen);

    expect(screen.queryByText(/^Notifications/)).not.toBeOnTheScreen();
  });

  it('explains a denied permission', async () => {
    await renderScreen(HomeScreen, { device: { pushPermission: 'denied' } });

    expect(
      screen.getByText(
        /^Notifications are off, so Sam’s answers only appear when you open the app/,
      ),
    ).toBeOnTheScreen();
  });

  it('links a denied permission to the system settings', async () => {
    const { services, user } = await renderScreen(HomeScreen, {
      device: { pushPermission: 'denied' },
    });

    await user.press(screen.getByRole('button', { name: /Open settings/ }));

    expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is removed when the user returns with the permission granted', async () => {
    const { device } = await renderScreen(HomeScreen, { device: { pushPermission: 'denied' } });
    await device.setAppStatus('background');
    device.state.pushPermission = 'granted';

    await device.setAppStatus('active');

    expect(screen.queryByText(/^Notifications/)).not.toBeOnTheScreen();
  });

  it('reports failed delivery', async () => {
    await renderScreen(HomeScreen, { me: buildMe({ notificationDeliveryFailed: true }) });

    expect(screen.getByText(/^Notifications aren’t getting through/)).toBeOnTheScreen();
  });

  it('is hidden from a user who turned notifications off', async () => {
    await renderScreen(HomeScreen, {
      me: buildMe({ user: buildUser({ notificationsEnabled: false }) }),
      device: { pushPermission: 'denied' },
    });

    expect(screen.queryByText(/^Notifications/)).not.toBeOnTheScreen();
  });
});
