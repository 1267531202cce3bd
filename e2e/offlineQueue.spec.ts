import { addDays } from 'date-fns';
import { readBody } from './support/apiClient';
import { buildRequestLink } from './support/deepLinks';
import { restartAppAt, waitUntilStored } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import {
  answerRequest,
  expectRequestTitles,
  getRequestRow,
  queueRequestOffline,
  sendRequest,
} from './support/requestSteps';

test.describe('a request created offline', () => {
  test.beforeEach(({ couple }) => couple.setApprovalLimit(5000));

  test('shows "Sending…" and gets the server’s status after reconnecting', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await queueRequestOffline(alexPhone, { amount: '30', title: 'Cheese' });
    await expect(alexPhone.getByText('Sending…')).toBeVisible();

    await alexPhone.goOnline();

    await expect(alexPhone.getByText('Auto-approved')).toBeVisible();
    await expect(samPhone.getByText('Alex’s “Cheese” was auto-approved.')).toBeVisible();
  });

  test('needs an answer if the limit was lowered in the meantime', async ({
    alex,
    couple,
    openPhone,
  }) => {
    const phone = await openPhone(alex);
    await queueRequestOffline(phone, { amount: '30' });
    await couple.setApprovalLimit(2000);

    await phone.goOnline();

    await expect(phone.getByText('Waiting for Sam')).toBeVisible();
    await expect(phone.getByText('You asked · over the limit')).toBeVisible();
  });

  test('never reaches the partner after "Stop sending"', async ({ alex, sam, openPhone }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await queueRequestOffline(alexPhone, { title: 'Armchair' });

    await alexPhone.pressButton('Stop sending');

    // The queue is ordered, so the stopped request would arrive before this one.
    await sendRequest(alexPhone, { title: 'Tent' });
    await alexPhone.goOnline();
    await expectRequestTitles(samPhone, ['Tent']);
  });
});

test('an answer that conflicts after reconnecting is dropped with a notice that keeps its note', async ({
  alex,
  sam,
  openPhone,
}) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam);
  await getRequestRow(phone, 'Armchair').click();
  await phone.goOffline();
  await answerRequest(phone, 'Yes with conditions', 'after payday');
  await phone.pressButton('Back');
  await alex.transitionRequest(request, 'withdraw');

  await phone.goOnline();

  await expect(phone.getByText('Your update to “Armchair” wasn’t sent.')).toBeVisible();
  await expect(phone.getByRole('alert')).toHaveText('Your partner just acted on this.');
  await expect(phone.getByText('“after payday”')).toBeVisible();
});

test('a request whose response is lost is created and announced once', async ({
  alex,
  sam,
  openPhone,
}) => {
  const phone = await openPhone(alex);
  await phone.faults.dropNextResponse('POST /requests');

  await sendRequest(phone, { title: 'Armchair' });

  await expect(phone.getByText('Waiting for Sam')).toBeVisible();
  expect(await sam.listOpenRequests()).toMatchObject([{ title: 'Armchair' }]);
  expect(await readBody(sam.api.GET('/notifications'))).toMatchObject({
    items: [{ type: 'request_created' }],
  });
});

test('an answer whose response is lost gives one event and no conflict notice', async ({
  alex,
  sam,
  openPhone,
}) => {
  const phone = await openPhone(sam, { deepLink: buildRequestLink(await alex.createRequest()) });
  await phone.faults.dropNextResponse('POST /requests/*/transition');

  await answerRequest(phone, 'Yes');

  await expect(phone.getByText('Approved')).toBeVisible();
  await expect(phone.getByText('You said yes')).toHaveCount(1);
  await expect(phone.getByRole('alert')).toBeHidden();
});

test('a request in flight when the app is killed is delivered once after reopening', async ({
  alex,
  sam,
  openPhone,
}) => {
  const phone = await openPhone(alex);
  const response = await phone.faults.holdNextResponse('POST /requests');
  await sendRequest(phone, { title: 'Armchair' });
  await response.waitForServer();
  await expect(phone.getByText('Sending…')).toBeVisible();

  await phone.restartApp();

  await expect(getRequestRow(phone, 'Armchair')).toContainText('Waiting for Sam');
  expect(await sam.listOpenRequests()).toMatchObject([{ title: 'Armchair' }]);
});

test('a request that gets a 503 is sent again when the server recovers', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone(alex);
  await phone.faults.failCalls('POST /requests');
  await Promise.all([phone.page.waitForResponse('/api/requests'), sendRequest(phone)]);
  await expect(phone.getByText('Sending…')).toBeVisible();

  await phone.faults.removeAll();

  await expect(phone.getByText('Waiting for Sam')).toBeVisible();
});

test('requests queued three days before an offline restart are delivered in order', async ({
  alex,
  sam,
  openPhone,
}) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await waitUntilStored(alexPhone, ['Groceries']);
  await queueRequestOffline(alexPhone, { title: 'Armchair' });
  await alexPhone.pressButton('Back');
  await sendRequest(alexPhone, { title: 'Tent' });
  await restartAppAt(alexPhone, addDays(new Date(), 3));
  await expect(alexPhone.getByText('Sending…')).toHaveCount(2);

  await alexPhone.goOnline();

  await expectRequestTitles(samPhone, ['Tent', 'Armchair']);
});
