import { buildRequestLink } from './support/deepLinks';
import { restartAppAt } from './support/deviceSteps';
import { expect, test } from './support/fixtures';

test('a pause of 1 hour disables the partner’s answer buttons and shows a countdown', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  await alexPhone.pressButton('Pause');
  await alexPhone.getByRole('radio', { name: '1 hour' }).click();

  await alexPhone.pressButton('Pause for 1 hour');

  await expect(samPhone.getByRole('button', { name: 'Yes' })).toBeDisabled();
  await expect(samPhone.getByRole('button', { name: 'No' })).toBeDisabled();
  await expect(samPhone.getByText(/^(1 h 00|59) min left$/)).toBeVisible();
});

test('"End pause" makes the request pending again', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest();
  await alex.transitionRequest(request, 'pause', { durationHours: 1 });
  const alexPhone = await openPhone(alex, { deepLink: buildRequestLink(request) });
  const samPhone = await openPhone(sam, { deepLink: buildRequestLink(request) });

  await samPhone.pressButton('End pause');

  await expect(samPhone.getByRole('button', { name: 'Yes' })).toBeEnabled();
  await expect(alexPhone.getByText('Waiting for Sam')).toBeVisible();
});

test('an open Detail shows the request as pending again after the hour', async ({
  alex,
  sam,
  openPhone,
  server,
}) => {
  const request = await alex.createRequest();
  await alex.transitionRequest(request, 'pause', { durationHours: 1 });
  const phone = await openPhone(sam);
  await restartAppAt(phone, new Date(), { deepLink: buildRequestLink(request) });
  await expect(phone.getByText('Paused')).toBeVisible();

  await server.backdateRequest(request.id, 60);
  await phone.page.clock.fastForward('01:00:00');

  await expect(phone.getByText('The pause ended')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Yes' })).toBeEnabled();
});

test('both partners are reminded when a pause ends', async ({ alex, sam, openPhone, server }) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  await alex.transitionRequest(request, 'pause', { durationHours: 1 });

  await server.backdateRequest(request.id, 60);

  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await expect(alexPhone.getByText('The pause on “Armchair” has ended.')).toBeVisible();
  await expect(samPhone.getByText('The pause on “Armchair” has ended.')).toBeVisible();
});

test('the timeline counts the pauses', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest();
  await alex.transitionRequest(request, 'pause', { durationHours: 1 });
  await alex.transitionRequest(request, 'resume');
  const phone = await openPhone(sam, { deepLink: buildRequestLink(request) });
  await phone.pressButton('Pause');

  await phone.pressButton('Pause for 1 day');

  await expect(phone.getByText('2 pauses')).toBeVisible();
});

test('a starter phrase becomes the note that the partner sees on the pause', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  await samPhone.pressButton('Pause');
  await samPhone.pressButton('Let’s sleep on it');

  await samPhone.pressButton('Pause for 1 day');

  await expect(alexPhone.getByText('“Let’s sleep on it”').first()).toBeVisible();
});
