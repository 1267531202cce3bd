import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { Platform } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';

import { createPushService } from './push.service';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const NOTIFICATION = {
  id: 'notification-1',
  title: 'Twoyes',
  body: 'Sam answered your request.',
  url: 'twoyes://requests/1',
};

const notifee = jest.requireMock('react-native-notify-kit').default;

function createSessionPushService() {
  return createPushService({
    messageSource: { onPushMessage: jest.fn() },
    pressSource: { onPress: jest.fn() },
    keyValueStorage: createAsyncStorage('twoyes'),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
});

describe('register', () => {
  it('returns the same token in a later session', async () => {
    const firstToken = await createSessionPushService().register();

    expect(await createSessionPushService().register()).toBe(firstToken);
  });

  it('returns a new token after a reinstallation', async () => {
    const firstToken = await createSessionPushService().register();
    clearAllMockStorages();

    expect(await createSessionPushService().register()).not.toBe(firstToken);
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('maps %s to %s', async (statusName, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await createSessionPushService().permission()).toBe(expectedPermission);
  });
});

describe('requestPermission', () => {
  it('returns denied when the user refuses', async () => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await createSessionPushService().requestPermission()).toBe('denied');
  });
});

describe('showNotification', () => {
  it('attaches the URL that a tap opens', async () => {
    await createSessionPushService().showNotification(NOTIFICATION);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'notification-1', data: { url: 'twoyes://requests/1' } }),
    );
  });

  it('creates the Android channel that it posts to', async () => {
    await createSessionPushService().showNotification(NOTIFICATION);

    expect(notifee.createChannel.mock.lastCall).toMatchObject([{ id: 'decisions' }]);
    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { android: { channelId: 'decisions' } },
    ]);
  });

  it.each([
    ['android', '&lt;b&gt;Sam &lt;3 joined.'],
    ['ios', '<b>Sam <3 joined.'],
  ] as const)('keeps markup in a name as text on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createSessionPushService().showNotification({
      ...NOTIFICATION,
      body: '<b>Sam <3 joined.',
    });

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: expectedBody }),
    );
  });
});
