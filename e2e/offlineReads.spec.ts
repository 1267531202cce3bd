import { waitUntilStored } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigationSteps';
import { expectRequestTitles, getRequestRow } from './support/requestSteps';

const OFFLINE_START = { deviceState: { isOnline: false } };

test.describe('a cold start without a connection', () => {
  test('shows Home below the offline banner', async ({ alex, sam, openPhone }) => {
    await alex.createRequest({ title: 'Armchair' });
    await sam.createRequest({ title: 'Tent' });
    const phone = await openPhone(alex);
    await waitUntilStored(phone, ['Armchair', 'Tent']);

    await phone.restartApp(OFFLINE_START);

    await expect(phone.getByText('You’re offline.')).toBeVisible();
    await expectRequestTitles(phone, ['Tent', 'Armchair']);
  });

  test('shows the timeline of each open request, also if it was never opened', async ({
    alex,
    sam,
    openPhone,
  }) => {
    await sam.addComment(await alex.createRequest({ title: 'Armchair' }), 'Does it fit?');
    await sam.addComment(await sam.createRequest({ title: 'Tent' }), 'Ours leaks');
    const phone = await openPhone(alex);
    await waitUntilStored(phone, ['Does it fit?', 'Ours leaks']);

    await phone.restartApp(OFFLINE_START);

    await getRequestRow(phone, 'Armchair').click();
    await expect(phone.getByText('“Does it fit?”')).toBeVisible();
    await phone.pressButton('Back');
    await getRequestRow(phone, 'Tent').click();
    await expect(phone.getByText('“Ours leaks”')).toBeVisible();
  });

  test('shows the shared rules', async ({ alex, couple, openPhone }) => {
    await couple.setApprovalLimit(5000);
    await couple.addAgreement('Gifts stay secret');
    const phone = await openPhone(alex);
    await waitUntilStored(phone, ['Gifts stay secret']);

    await phone.restartApp(OFFLINE_START);

    await openTab(phone, 'Rules');
    await expect(phone.getByText('$50.00')).toBeVisible();
    await expect(phone.getByText('Gifts stay secret')).toBeVisible();
  });

  test('shows the History that was loaded', async ({ alex, openPhone }) => {
    await alex.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'withdraw');
    const phone = await openPhone(alex);
    await openTab(phone, 'History');
    await waitUntilStored(phone, ['Armchair']);

    await phone.restartApp(OFFLINE_START);

    await openTab(phone, 'History');
    await expectRequestTitles(phone, ['Armchair']);
  });
});
