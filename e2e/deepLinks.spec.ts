import { buildRequestLink, buildRuleChangeLink } from './support/deepLinks';
import { waitUntilStored } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { buildUniqueEmail } from './support/identities';
import { getHeading } from './support/navigationSteps';
import { answerRequest } from './support/requestSteps';
import { enableAppLock } from './support/settingsSteps';
import { signInThroughUi } from './support/signInThroughUi';

test.describe('from a cold start', () => {
  test('a request link opens its Detail above Home', async ({ alex, sam, openPhone }) => {
    const request = await alex.createRequest({ title: 'Armchair' });

    const phone = await openPhone(sam, { deepLink: buildRequestLink(request) });

    await expect(getHeading(phone, 'Armchair')).toBeVisible();
    await phone.pressButton('Back');
    await expect(getHeading(phone, 'Home')).toBeVisible();
  });

  test('a rule change link opens its Detail', async ({ alex, sam, openPhone }) => {
    const ruleChange = await alex.proposeRuleChange({
      kind: 'category_add',
      payload: { name: 'Garden' },
    });

    const phone = await openPhone(sam, { deepLink: buildRuleChangeLink(ruleChange) });

    await expect(getHeading(phone, 'Alex proposes adding the category Garden')).toBeVisible();
  });

  test('a join link fills in the invite code', async ({ createUser, openPhone }) => {
    const kim = await createUser('Kim');

    const phone = await openPhone(kim, { deepLink: 'twoyes://join/K7M4QX' });

    await expect(phone.getByLabel('Invite code')).toHaveValue('K7M4QX');
  });

  test('a join link opens Join if the partner left while the app was closed', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const phone = await openPhone(alex);
    await waitUntilStored(phone, [alex.email]);
    await phone.closeApp();
    await sam.api.POST('/couples/leave');

    await phone.restartApp({ deepLink: 'twoyes://join/K7M4QX' });

    await expect(phone.getByLabel('Invite code')).toHaveValue('K7M4QX');
  });

  test('a request link opens its Detail if the user paired on another device', async ({
    createUser,
    openPhone,
  }) => {
    const [robin, kim] = await Promise.all([createUser('Robin'), createUser('Kim')]);
    const phone = await openPhone(kim);
    await waitUntilStored(phone, [kim.email]);
    await phone.closeApp();
    await kim.joinCouple(await robin.createCouple());
    const request = await robin.createRequest({ title: 'Armchair' });

    await phone.restartApp({ deepLink: buildRequestLink(request) });

    await expect(getHeading(phone, 'Armchair')).toBeVisible();
  });
});

test.describe('in the running app', () => {
  test('a request link opens its Detail while another is open', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const armchair = await alex.createRequest({ title: 'Armchair' });
    const tent = await alex.createRequest({ title: 'Tent' });
    const phone = await openPhone(sam, { deepLink: buildRequestLink(armchair) });
    await expect(getHeading(phone, 'Armchair')).toBeVisible();

    await phone.openDeepLink(buildRequestLink(tent));

    await expect(getHeading(phone, 'Tent')).toBeVisible();
  });

  test('an unfinished answer is still there after answering a linked request', async ({
    alex,
    sam,
    openPhone,
  }) => {
    await alex.createRequest({ title: 'Armchair' });
    const tent = await alex.createRequest({ title: 'Tent' });
    const phone = await openPhone(sam);
    await phone.pressButton('Yes to Armchair');
    await phone.fillField('Note (optional)', 'Good find');
    await phone.openDeepLink(buildRequestLink(tent));
    await answerRequest(phone, 'No');

    await phone.pressButton('Back');

    await expect(phone.getByLabel('Note (optional)')).toHaveValue('Good find');
  });

  test('a join link tells a paired user that they are in a couple', async ({ alex, openPhone }) => {
    const phone = await openPhone(alex);

    await phone.openDeepLink('twoyes://join/K7M4QX');

    await expect(phone.getByText('You’re already in a couple.')).toBeVisible();
  });
});

test('a join link waits behind sign-in', async ({ createUser, openPhone, server }) => {
  const robin = await createUser('Robin');
  const phone = await openPhone(undefined, {
    deepLink: `twoyes://join/${await robin.createCouple()}`,
  });
  await signInThroughUi(phone, server, buildUniqueEmail('Kim'));
  await phone.fillField('Your name', 'Kim');

  await phone.pressButton('Join');

  await expect(phone.getByRole('button', { name: 'New Request' })).toBeVisible();
});

test('"I have an invite code" opens Join after sign-in', async ({ openPhone, server }) => {
  const email = buildUniqueEmail('Kim');
  const phone = await openPhone();
  await phone.pressButton('I have an invite code');
  await phone.fillField('Email', email);
  await phone.pressButton('Send code');
  await expect(getHeading(phone, 'Check your email')).toBeVisible();
  await phone.fillField('Sign-in code', await server.getSignInCode(email));

  await phone.pressButton('Sign in');

  await expect(getHeading(phone, 'Join your partner')).toBeVisible();
});

test('a request link waits behind sign-in', async ({ alex, sam, openPhone, server }) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(undefined, { deepLink: buildRequestLink(request) });

  await signInThroughUi(phone, server, sam.email);

  await expect(getHeading(phone, 'Armchair')).toBeVisible();
});

test('a request link waits behind the app lock', async ({ alex, sam, openPhone }) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const phone = await openPhone(sam);
  await enableAppLock(phone);
  await phone.restartApp({ deepLink, deviceState: { authenticationResult: 'failed' } });
  await phone.expectDevice('authenticationPromptCount').toBe(2);
  await phone.updateDevice({ authenticationResult: 'success' });

  await phone.pressButton('Unlock');

  await expect(getHeading(phone, 'Armchair')).toBeVisible();
});
