import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { buildUniqueEmail } from '../support/identities';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'welcome', 'Continue with email');
  await phone.pressButton('Continue with email');
  await captureScreen(phone, 'email', 'What’s your email?');
  await phone.fillField('Email', 'alex@example');
  await phone.pressButton('Send code');
  await captureScreen(phone, 'email-invalid', /^Enter an email address/);
  const releaseCalls = await phone.faults.holdCalls('POST /auth/code');
  await phone.fillField('Email', buildUniqueEmail('alex'));
  await phone.pressButton('Send code');
  await captureScreen(phone, 'email-submitting', phone.getByRole('button', { disabled: true }));
  releaseCalls();
  await captureScreen(phone, 'code', 'Check your email');
  await phone.fillField('Sign-in code', '482916');
  await phone.pressButton('Sign in');
  await captureScreen(phone, 'code-wrong', /^That code is wrong/);
});

test('creating a couple', async ({ createUser, openPhone }) => {
  const phone = await openPhone(await createUser('Alex'));
  await captureScreen(phone, 'pairing', 'It takes two');
  await phone.pressButton('Create couple');
  await phone.fillField('Your name', 'Alex');
  await captureScreen(phone, 'create-couple', /\(USD\)/);
  await phone.pressButton(/^Currency/);
  await captureScreen(phone, 'currencies', 'USD');
  await phone.getByRole('searchbox').fill('seashells');
  await captureScreen(phone, 'currencies-no-results', 'No currency found');
  await phone.pressButton('Back');
  await phone.pressButton('Create couple');
  await captureScreen(phone, 'invite', 'Invite your partner');
  await phone.getByRole('tab', { name: 'Rules' }).click();
  await captureScreen(phone, 'rules-without-partner', 'Rules take two');
});

test('an expired invite', async ({ createUser, openPhone }) => {
  const alex = await createUser('Alex');
  await alex.createCouple();
  const phone = await openPhone(alex);
  await phone.page.clock.setSystemTime(Date.now() + 49 * 3_600_000);
  await phone.restartApp();
  await captureScreen(phone, 'invite-expired', 'This code has expired');
});

test('joining a couple', async ({ createUser, openPhone }) => {
  const code = await (await createUser('Alex')).createCouple();
  await (await createUser('Sam')).joinCouple(code);
  const phone = await openPhone(await createUser('Robin'));
  await phone.pressButton('Join');
  await captureScreen(phone, 'join', 'Join your partner');
  await phone.fillField('Invite code', code);
  await phone.fillField('Your name', 'Robin');
  await phone.pressButton('Join');
  await captureScreen(phone, 'join-full', 'This couple is full.');
  await phone.pressButton('Back');
  await phone.goOffline();
  await captureScreen(phone, 'pairing-offline', /Pairing needs a connection/);
});

test('a revoked session', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await alex.api.DELETE('/auth/session');
  await captureScreen(phone, 'session-ended', /^Your session has ended/);
});
