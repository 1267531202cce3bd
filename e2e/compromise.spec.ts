import { buildRequestLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { getRequestRow } from './support/requestSteps';

const COMPROMISE = { compromiseAmountMinor: 12_000, note: 'Second-hand?' };

async function fillCompromise(phone: Phone, amount: string) {
  await phone.pressButton('Suggest compromise');
  await phone.fillField('A lower amount (optional)', amount);
  await phone.fillField('Your suggestion', 'Second-hand?');
}

test('a suggested compromise appears on the requester’s Home with its amount', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam, { deepLink })]);
  await fillCompromise(samPhone, '120.00');

  await samPhone.pressButton('Confirm');

  await expect(getRequestRow(alexPhone, 'Armchair')).toContainText('Sam suggests $120.00');
});

test('a compromise amount must be below the original amount', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest({ amountMinor: 20_000 });
  const phone = await openPhone(sam, { deepLink: buildRequestLink(request) });

  await fillCompromise(phone, '200.00');

  await expect(phone.getByRole('alert')).toHaveText('Suggest less than $200.00.');
  await expect(phone.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('an accepted compromise shows the agreed amount with the original beside it', async ({
  alex,
  sam,
  openPhone,
}) => {
  const request = await alex.createRequest({ amountMinor: 20_000 });
  await sam.transitionRequest(request, 'propose_compromise', COMPROMISE);
  const alexPhone = await openPhone(alex, { deepLink: buildRequestLink(request) });
  const samPhone = await openPhone(sam, { deepLink: buildRequestLink(request) });

  await alexPhone.pressButton('Accept compromise');

  await expect(samPhone.getByText('Compromise accepted')).toBeVisible();
  await expect(samPhone.getByText('$120.00')).toBeVisible();
  await expect(samPhone.getByText('instead of $200.00')).toBeVisible();
});

test('a rejected compromise returns the request to pending with both events in its timeline', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest({ amountMinor: 20_000 }));
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  await fillCompromise(samPhone, '120.00');
  await samPhone.pressButton('Confirm');

  await alexPhone.pressButton('Reject compromise');

  await expect(samPhone.getByText('Alex rejected the compromise')).toBeVisible();
  await expect(samPhone.getByText('You suggested $120.00')).toBeVisible();
  await expect(samPhone.getByText('Needs your answer')).toBeVisible();
  await expect(alexPhone.getByText('Waiting for Sam')).toBeVisible();
});

test('a paused compromise can be accepted only after the pause', async ({
  alex,
  sam,
  openPhone,
}) => {
  const request = await alex.createRequest();
  await sam.transitionRequest(request, 'propose_compromise', COMPROMISE);
  await sam.transitionRequest(request, 'pause', { durationHours: 72 });
  const phone = await openPhone(alex, { deepLink: buildRequestLink(request) });
  await expect(phone.getByRole('button', { name: 'Accept compromise' })).toBeDisabled();

  await phone.pressButton('End pause');

  await expect(phone.getByRole('button', { name: 'Accept compromise' })).toBeEnabled();
});
