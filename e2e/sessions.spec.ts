import { NEW_REQUEST_LINK } from './support/deepLinks';
import { restartAppAndWaitForPush } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { buildUniqueEmail } from './support/identities';
import { getHeading } from './support/navigationSteps';
import {
  expectRequestTitles,
  getRequestRow,
  queueRequestOffline,
  sendRequest,
} from './support/requestSteps';
import { confirmSettingsAction } from './support/settingsSteps';
import { signInThroughUi } from './support/signInThroughUi';

test('signing out revokes the session', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);

  await Promise.all([
    phone.page.waitForResponse('/api/auth/session'),
    confirmSettingsAction(phone, 'Sign out'),
  ]);

  await expect(phone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await phone.expectDevice('sessionToken').toBeNull();
  await expect(alex.api.GET('/me')).rejects.toThrow('returned 401');
});

test('signing out with an unsent request warns first', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await queueRequestOffline(phone);
  await phone.pressButton('Back');
  await phone.pressButton('Settings');

  await phone.pressButton('Sign out');

  await expect(phone.getByRole('alert')).toHaveText(
    '1 change hasn’t been sent yet. Signing out discards it.',
  );
});

test('"Sign out anyway" discards the unsent request', async ({ alex, sam, openPhone, server }) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await queueRequestOffline(alexPhone, { title: 'Armchair' });
  await alexPhone.pressButton('Back');

  await confirmSettingsAction(alexPhone, 'Sign out');

  await expect(alexPhone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await alexPhone.goOnline();
  await signInThroughUi(alexPhone, server, alex.email);
  // The queue is ordered, so the discarded request would arrive before this one.
  await sendRequest(alexPhone, { title: 'Tent' });
  await expectRequestTitles(samPhone, ['Tent']);
});

test('signing out clears the draft', async ({ alex, openPhone, server }) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  await phone.fillField('What is it?', 'Armchair');
  await phone.pressButton('Close');

  await confirmSettingsAction(phone, 'Sign out');

  await signInThroughUi(phone, server, alex.email);
  await phone.pressButton('New Request');
  await expect(phone.getByLabel('What is it?')).toHaveValue('');
});

test('a revoked session returns to Welcome without a refresh, and says why', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone();
  await restartAppAndWaitForPush(phone, alex);

  await alex.api.DELETE('/auth/session');

  await expect(phone.getByRole('alert')).toHaveText(
    'Your session has ended. Please sign in again.',
  );
});

test.describe('after a 401', () => {
  test('the queue is sent when the same user signs in again', async ({
    alex,
    openPhone,
    server,
  }) => {
    const phone = await openPhone(alex);
    await queueRequestOffline(phone, { title: 'Armchair' });
    await alex.api.DELETE('/auth/session');
    await phone.goOnline();

    await signInThroughUi(phone, server, alex.email);

    await expect(getRequestRow(phone, 'Armchair')).toContainText('Waiting for Sam');
  });

  test('the queue is not sent when the partner signs in on the same phone', async ({
    alex,
    sam,
    openPhone,
    server,
  }) => {
    const phone = await openPhone(alex);
    await queueRequestOffline(phone, { title: 'Armchair' });
    await alex.api.DELETE('/auth/session');
    await phone.goOnline();

    await signInThroughUi(phone, server, sam.email);

    await sendRequest(phone, { title: 'Tent' });
    await expect(phone.getByText('Waiting for Alex')).toBeVisible();
    expect(await sam.listOpenRequests()).toMatchObject([{ title: 'Tent' }]);
  });
});

test('a response for the previous user is discarded after another user signs in', async ({
  alex,
  sam,
  openPhone,
  server,
}) => {
  const robinEmail = buildUniqueEmail('Robin');
  const phone = await openPhone(alex);
  await expect(getHeading(phone, 'Home')).toBeVisible();
  const alexResponse = await phone.faults.holdNextResponse('GET /me');
  // A change always starts a new call, whereas resuming the app may reuse one that is in flight.
  await sam.api.PATCH('/me', { body: { displayName: 'Sammy' } });
  await alexResponse.waitForServer();
  await confirmSettingsAction(phone, 'Sign out');
  await signInThroughUi(phone, server, robinEmail);
  await expect(getHeading(phone, 'It takes two')).toBeVisible();

  await alexResponse.deliverToApp();

  await phone.pressButton('Settings');
  await expect(phone.getByText(robinEmail)).toBeVisible();
  await expect(phone.getByText(alex.email)).toBeHidden();
});
