import { expect, test } from './support/fixtures';
import { getHeading } from './support/navigationSteps';
import { getRequestRow } from './support/requestSteps';
import { SMALL_SCREEN } from './support/screenSizes';

test('the Home tab counts the requests and rule changes that need an answer', async ({
  alex,
  sam,
  openPhone,
}) => {
  await sam.createRequest({ title: 'Tent' });
  await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam);
  await expect(phone.getByRole('tab', { name: 'Home, 1 needs your answer' })).toBeVisible();

  await alex.proposeRuleChange({ kind: 'limit', payload: { approvalLimitMinor: 8000 } });

  await expect(phone.getByRole('tab', { name: 'Home, 2 need your answer' })).toBeVisible();
});

test('a request that the partner pauses moves to "Waiting" without a refresh', async ({
  alex,
  sam,
  openPhone,
}) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam);
  await expect(getHeading(phone, 'Needs your answer')).toBeVisible();

  await alex.transitionRequest(request, 'pause', { durationHours: 24 });

  await expect(getHeading(phone, 'Waiting')).toBeVisible();
  await expect(getRequestRow(phone, 'Armchair')).toContainText('Paused');
});

test('a request made while the phone was offline appears on reconnecting', async ({
  alex,
  sam,
  openPhone,
}) => {
  const phone = await openPhone(sam);
  await expect(phone.getByRole('button', { name: 'New Request' })).toBeVisible();
  await phone.goOffline();
  await alex.createRequest({ title: 'Armchair' });

  await phone.goOnline();

  await expect(getRequestRow(phone, 'Armchair')).toBeVisible();
});

test('the notice of an unseen outcome opens its request and then goes', async ({
  alex,
  sam,
  openPhone,
}) => {
  await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
  const phone = await openPhone(alex);

  await phone.pressButton('Sam said yes to “Armchair”.');

  await expect(phone.getByText('You both agreed')).toBeVisible();
  await phone.pressButton('Back');
  await expect(getHeading(phone, 'Home')).toBeVisible();
  await expect(phone.getByText('Sam said yes to “Armchair”.')).toBeHidden();
});

test('a dismissed notice stays dismissed after a restart', async ({ alex, sam, openPhone }) => {
  await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
  await sam.transitionRequest(await alex.createRequest({ title: 'Drone' }), 'decline');
  const phone = await openPhone(alex);
  await phone.pressButton('Dismiss: Sam said no to “Drone”.');

  await phone.restartApp();

  await expect(phone.getByText('Sam said yes to “Armchair”.')).toBeVisible();
  await expect(phone.getByText('Sam said no to “Drone”.')).toBeHidden();
});

test('the amount and the status stay visible beside the widest title on a small phone', async ({
  alex,
  openPhone,
}) => {
  await alex.createRequest({ title: 'W'.repeat(80), amountMinor: 99_999_999 });

  const phone = await openPhone(alex, { contextOptions: { viewport: SMALL_SCREEN } });

  await expect(phone.getByText('$999,999.99')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText('Waiting for Sam')).toBeInViewport({ ratio: 1 });
});
