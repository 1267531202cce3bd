import { buildRequestLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function typeQuestion(phone: Phone, question: string) {
  await phone.pressButton('Ask a question');
  await phone.fillField('Your note', question);
}

test('a question appears in the requester’s timeline', async ({ alex, sam, openPhone }) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  await typeQuestion(samPhone, 'Does it fit?');

  await samPhone.pressButton('Send to Alex');

  await expect(alexPhone.getByText('Sam wrote')).toBeVisible();
  await expect(alexPhone.getByText('“Does it fit?”')).toBeVisible();
});

test('a question asked offline reaches the requester after reconnecting', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  await typeQuestion(samPhone, 'Does it fit?');
  await samPhone.goOffline();
  await samPhone.pressButton('Send to Alex');
  await expect(samPhone.getByText('Your note is waiting for a connection')).toBeVisible();

  await samPhone.goOnline();

  await expect(alexPhone.getByText('“Does it fit?”')).toBeVisible();
});

test('a paused request takes no questions', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest();
  const phone = await openPhone(sam, { deepLink: buildRequestLink(request) });
  await expect(phone.getByRole('button', { name: 'Ask a question' })).toBeVisible();

  await alex.transitionRequest(request, 'pause', { durationHours: 1 });

  await expect(phone.getByText('Alex paused for 1 hour')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Ask a question' })).toBeHidden();
});
