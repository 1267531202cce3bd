import { buildRequestLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';

test('the reminder is not offered in a request’s first hour', async ({ alex, openPhone }) => {
  const request = await alex.createRequest();

  const phone = await openPhone(alex, { deepLink: buildRequestLink(request) });

  await expect(phone.getByText(/^From .+ you can send one gentle reminder\.$/)).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Send a gentle reminder' })).toBeHidden();
});

test('after an hour the requester can send one gentle reminder', async ({
  alex,
  sam,
  openPhone,
  server,
}) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  await server.backdateRequest(request.id, 60);
  const alexPhone = await openPhone(alex, { deepLink: buildRequestLink(request) });
  const samPhone = await openPhone(sam);

  await alexPhone.pressButton('Send a gentle reminder');

  await expect(samPhone.getByText('Alex sent a gentle reminder about “Armchair”.')).toBeVisible();
  await expect(alexPhone.getByRole('button', { name: 'Send a gentle reminder' })).toBeHidden();
});
