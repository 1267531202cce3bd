import { restartAppAt } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { buildUniqueEmail } from './support/identities';
import { getHeading } from './support/navigationSteps';
import type { Phone } from './support/Phone';
import { signInThroughUi } from './support/signInThroughUi';

async function submitEmail(phone: Phone, email: string) {
  await phone.pressButton('Continue with email');
  await phone.fillField('Email', email);
  await phone.pressButton('Send code');
}

async function requestCode(phone: Phone, email: string) {
  await submitEmail(phone, email);
  await expect(getHeading(phone, 'Check your email')).toBeVisible();
}

async function submitCode(phone: Phone, code: string) {
  await phone.fillField('Sign-in code', code);
  await phone.pressButton('Sign in');
}

function buildWrongCode(code: string) {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

test('a new user lands on Pairing', async ({ openPhone, server }) => {
  const phone = await openPhone();

  await signInThroughUi(phone, server, buildUniqueEmail('Robin'));

  await expect(getHeading(phone, 'It takes two')).toBeVisible();
});

test('an address in capitals with a trailing space opens the existing account’s Home', async ({
  alex,
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await requestCode(phone, `${alex.email.toUpperCase()} `);

  await submitCode(phone, await server.getSignInCode(alex.email));

  await expect(getHeading(phone, 'Home')).toBeVisible();
});

test('an address without a domain gets an inline error', async ({ openPhone }) => {
  const phone = await openPhone();

  await submitEmail(phone, 'robin@');

  await expect(phone.getByRole('alert')).toHaveText(
    'Enter an email address, like name@example.com.',
  );
});

test('an unreachable server gives an inline error and keeps the typed address', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.route('/api/**', route => route.abort());

  await submitEmail(phone, 'robin@example.com');

  await expect(phone.getByRole('alert')).toHaveText(
    'We can’t reach Twoyes. Check your connection and try again.',
  );
  await expect(phone.getByRole('textbox', { name: 'Email' })).toHaveValue('robin@example.com');
});

test('a sixth code within an hour is refused with the time to wait', async ({
  createUser,
  openPhone,
}) => {
  const { api, email } = await createUser('Robin');
  await Promise.all(Array.from({ length: 4 }, () => api.POST('/auth/code', { body: { email } })));
  const phone = await openPhone();

  await submitEmail(phone, email);

  await expect(phone.getByRole('alert')).toHaveText(/^Too many attempts\. Try again in \d+ \w+\.$/);
});

test('a wrong code gets an inline error', async ({ openPhone, server }) => {
  const email = buildUniqueEmail('Robin');
  const phone = await openPhone();
  await requestCode(phone, email);

  await submitCode(phone, buildWrongCode(await server.getSignInCode(email)));

  await expect(phone.getByRole('alert')).toHaveText(
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
});

test('a code pasted with a space signs in', async ({ openPhone, server }) => {
  const email = buildUniqueEmail('Robin');
  const phone = await openPhone();
  await requestCode(phone, email);
  const code = await server.getSignInCode(email);

  await submitCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getHeading(phone, 'It takes two')).toBeVisible();
});

test('"Send a new code" mails a second code after 30 seconds', async ({ openPhone, server }) => {
  const email = buildUniqueEmail('Robin');
  const phone = await openPhone();
  await restartAppAt(phone, new Date());
  await requestCode(phone, email);
  await phone.page.clock.fastForward('00:30');

  await phone.pressButton('Send a new code');

  await expect(phone.getByText('We sent a new code.')).toBeVisible();
  expect(await server.listMessages(email)).toHaveLength(2);
});
