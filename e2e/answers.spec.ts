import { buildRequestLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigationSteps';
import { answerRequest, getRequestRow } from './support/requestSteps';

test('saying yes takes two taps from Home', async ({ alex, sam, openPhone }) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex, { deepLink }), openPhone(sam)]);

  await samPhone.pressButton('Yes to Armchair');
  await samPhone.pressButton('Confirm');

  await expect(samPhone.getByText('Approved')).toBeVisible();
  await expect(alexPhone.getByText('Approved')).toBeVisible();
});

test('a no reaches the requester with its note', async ({ alex, sam, openPhone }) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });

  await answerRequest(samPhone, 'No', 'Not this month');

  await expect(alexPhone.getByText('Sam said no this time')).toBeVisible();
  await expect(alexPhone.getByText('“Not this month”').first()).toBeVisible();
});

test('a yes with conditions is in the requester’s History with its conditions', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam, { deepLink })]);
  await openTab(alexPhone, 'History');

  await answerRequest(samPhone, 'Yes with conditions', 'after payday');

  await getRequestRow(alexPhone, 'Armchair').click();
  await expect(alexPhone.getByText('“after payday”').first()).toBeVisible();
  await expect(alexPhone.getByText('Yes, with conditions')).toBeVisible();
});

test('conditions without a note disable Confirm and show an inline error', async ({
  alex,
  sam,
  openPhone,
}) => {
  const phone = await openPhone(sam, { deepLink: buildRequestLink(await alex.createRequest()) });

  await phone.pressButton('Yes with conditions');

  await expect(phone.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await expect(phone.getByRole('alert')).toHaveText('Tell Alex what the conditions are.');
});

test('a starter phrase fills in the conditions', async ({ alex, sam, openPhone }) => {
  const phone = await openPhone(sam, { deepLink: buildRequestLink(await alex.createRequest()) });
  await phone.pressButton('Yes with conditions');

  await phone.pressButton('After payday');

  await expect(phone.getByLabel('Your conditions')).toHaveValue('After payday');
});

test('the written agreements are one tap away while answering', async ({
  alex,
  sam,
  couple,
  openPhone,
}) => {
  await couple.addAgreement('We measure the room first');
  await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam);
  await phone.pressButton('Other answer to Armchair');

  await phone.pressButton('Our agreements (1)');

  await expect(phone.getByText('We measure the room first')).toBeVisible();
});

test('a withdrawn request no longer needs the partner’s answer', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex, { deepLink }), openPhone(sam)]);
  await expect(getRequestRow(samPhone, 'Armchair')).toBeVisible();
  await alexPhone.pressButton('Withdraw');

  await alexPhone.pressButton('Withdraw request');

  await expect(alexPhone.getByText('Withdrawn')).toBeVisible();
  await expect(getRequestRow(samPhone, 'Armchair')).toBeHidden();
});

test('"Mark as bought" is shown to the partner and is offered once', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(
    await sam.transitionRequest(await alex.createRequest(), 'approve'),
  );
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });

  await alexPhone.pressButton('Mark as bought');

  await expect(samPhone.getByText('Alex bought it')).toBeVisible();
  await expect(alexPhone.getByText('You bought it')).toBeVisible();
  await expect(alexPhone.getByRole('button', { name: 'Mark as bought' })).toBeHidden();
});

test('simultaneous actions give one winner and one "Your partner just acted on this."', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest());
  const alexPhone = await openPhone(alex, { deepLink });
  const samPhone = await openPhone(sam, { deepLink });
  const releaseWithdrawal = await alexPhone.faults.holdCalls('POST /requests/*/transition');
  await alexPhone.pressButton('Withdraw');
  await alexPhone.pressButton('Withdraw request');
  await answerRequest(samPhone, 'Yes');
  await expect(samPhone.getByText('Approved')).toBeVisible();

  releaseWithdrawal();

  await expect(alexPhone.getByRole('alert')).toHaveText('Your partner just acted on this.');
  await expect(alexPhone.getByText('Approved')).toBeVisible();
  await expect(samPhone.getByRole('alert')).toBeHidden();
});

test('a withdrawal disables the partner’s open Respond sheet and says why', async ({
  alex,
  sam,
  openPhone,
}) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam);
  await phone.pressButton('Yes to Armchair');

  await alex.transitionRequest(request, 'withdraw');

  await expect(phone.getByRole('alert')).toHaveText('Your partner just acted on this.');
  await expect(phone.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
