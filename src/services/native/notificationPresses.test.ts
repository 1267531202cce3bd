import notifee, { EventType, type Event } from 'react-native-notify-kit';

import { createNotificationPressSource } from './notificationPresses';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const NOTIFICATION = { id: 'notification-1', data: { url: 'twoyes://requests/1' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const notifications = jest.mocked(notifee);
const handler = jest.fn();

function emitForegroundEvent(event: Event) {
  notifications.onForegroundEvent.mock.lastCall?.[0](event);
}

async function createSourceAfterLaunchTap() {
  const initialNotification = Promise.resolve({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });
  notifications.getInitialNotification.mockReturnValue(initialNotification);
  const source = createNotificationPressSource();
  await initialNotification;
  return source;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getInitialNotification.mockResolvedValue(null);
});

it('reports a tap in the foreground', () => {
  createNotificationPressSource().onPress(handler);

  emitForegroundEvent(PRESS_EVENT);

  expect(handler).toHaveBeenCalledWith('twoyes://requests/1');
});

it('reports a tap in the background', async () => {
  createNotificationPressSource().onPress(handler);
  const emitBackgroundEvent = notifications.onBackgroundEvent.mock.lastCall?.[0];

  await emitBackgroundEvent?.(PRESS_EVENT);

  expect(handler).toHaveBeenCalledWith('twoyes://requests/1');
});

it('ignores a dismissed notification', () => {
  createNotificationPressSource().onPress(handler);

  emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(handler).not.toHaveBeenCalled();
});

it('reports nothing to an unsubscribed handler', () => {
  const unsubscribe = createNotificationPressSource().onPress(handler);
  unsubscribe();

  emitForegroundEvent(PRESS_EVENT);

  expect(handler).not.toHaveBeenCalled();
});

describe('a tap that starts the app', () => {
  it('waits for the first subscriber', async () => {
    const source = await createSourceAfterLaunchTap();

    source.onPress(handler);

    expect(handler).toHaveBeenCalledWith('twoyes://requests/1');
  });

  it('is reported once when it also arrives as an event', async () => {
    const source = await createSourceAfterLaunchTap();
    source.onPress(handler);

    emitForegroundEvent(PRESS_EVENT);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('is not repeated for the next session', async () => {
    const source = await createSourceAfterLaunchTap();
    const unsubscribeFirstSession = source.onPress(jest.fn());
    unsubscribeFirstSession();

    source.onPress(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});
