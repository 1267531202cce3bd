import type { DevelopmentServer } from '../dev/server/DevelopmentServer';
import type { ApiUser } from './support/ApiUser';
import { restartAppAndWaitForPush } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { getHeading } from './support/navigationSteps';

const ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 30;

/** Returns the subjects of the mail that `user` got after the first sign-in code. */
async function listEmailSubjects(server: DevelopmentServer, user: ApiUser) {
  const messages = await server.listMessages(user.email);
  return messages.slice(0, -1).map(({ subject }) => subject);
}

test.describe('a running app', () => {
  test('in the foreground shows a message that opens the request', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await alex.createRequest({ title: 'Armchair' });

    await phone.pressButton('Alex has a request for you.');

    await expect(getHeading(phone, 'Armchair')).toBeVisible();
  });

  test('in the background shows a notification without the title or the amount', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await phone.moveToBackground();

    await alex.createRequest();

    await phone
      .expectDevice('notifications')
      .toMatchObject([{ title: 'Twoyes', body: 'Alex has a request for you.' }]);
  });

  test('opens the request of a tapped notification', async ({ alex, sam, openPhone }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await phone.moveToBackground();
    await alex.createRequest({ title: 'Armchair' });

    await phone.pressNotification();

    await expect(getHeading(phone, 'Armchair')).toBeVisible();
  });

  test('opens the rule change of a tapped notification', async ({ alex, sam, openPhone }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await phone.moveToBackground();
    await alex.proposeRuleChange({ kind: 'limit', payload: { approvalLimitMinor: 8000 } });

    await phone.pressNotification();

    await expect(getHeading(phone, 'Alex proposes a new approval limit')).toBeVisible();
  });
});

test.describe('email', () => {
  test('a partner whose app is closed gets one email', async ({ alex, sam, openPhone, server }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await phone.closeApp();
    await alex.createRequest();

    await server.backdateNotifications(sam.email, ACKNOWLEDGEMENT_TIMEOUT_SECONDS);

    await expect
      .poll(() => listEmailSubjects(server, sam))
      .toEqual(['Alex would like your answer on a purchase']);
  });

  test('a partner whose app is open gets no email', async ({ alex, sam, openPhone, server }) => {
    const phone = await openPhone();
    await restartAppAndWaitForPush(phone, sam);
    await Promise.all([
      phone.page.waitForResponse('/api/notifications/delivered'),
      alex.createRequest(),
    ]);

    await server.backdateNotifications(sam.email, ACKNOWLEDGEMENT_TIMEOUT_SECONDS);

    expect(await listEmailSubjects(server, sam)).toEqual([]);
  });

  test('a partner who turned notifications off gets no email', async ({
    alex,
    sam,
    openPhone,
    server,
  }) => {
    const phone = await openPhone(sam);
    await phone.pressButton('Settings');
    await phone.getByRole('switch', { name: 'Notifications' }).click();
    await expect(phone.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    await phone.closeApp();
    await alex.createRequest();

    await server.backdateNotifications(sam.email, ACKNOWLEDGEMENT_TIMEOUT_SECONDS);

    expect(await listEmailSubjects(server, sam)).toEqual([]);
  });
});

test.describe('permission', () => {
  test('is requested only after pairing', async ({ createUser, openPhone }) => {
    const [robin, kim] = await Promise.all([createUser('Robin'), createUser('Kim')]);
    const code = await robin.createCouple();
    const phone = await openPhone(robin, {
      deviceState: { notificationPermission: 'undetermined' },
    });
    await expect(getHeading(phone, 'Invite your partner')).toBeVisible();
    await phone.expectDevice('notificationPermission').toBe('undetermined');

    await kim.joinCouple(code);

    await phone.expectDevice('notificationPermission').toBe('granted');
  });

  test('that is denied gives a Home banner that opens the system settings', async ({
    alex,
    openPhone,
  }) => {
    const phone = await openPhone(alex, { deviceState: { notificationPermission: 'denied' } });

    await phone.pressButton(/^Notifications are off, so Sam’s answers only appear when you open/);

    await phone.expectDevice('openedUrls').toEqual(['app-settings:']);
  });
});

test('a failed push registration gives a Home banner', async ({ alex, openPhone }) => {
  const phone = await openPhone();
  await phone.faults.failCalls('PUT /me/push-token');

  await phone.restartApp({ credentials: alex.credentials });

  await expect(phone.getByText(/^Notifications aren’t getting through/)).toBeVisible();
});
