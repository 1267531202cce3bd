import { NEW_REQUEST_LINK } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { getHeading, openTab } from './support/navigationSteps';
import {
  fillRequestForm,
  getRequestRow,
  sendRequest,
  submitRequestForm,
} from './support/requestSteps';

test.beforeEach(({ couple }) => couple.setApprovalLimit(5000));

test('a request under the limit is auto-approved and appears in History', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone(alex);

  await sendRequest(phone, { amount: '30.00', title: 'Cheese', categoryName: 'Groceries' });

  await expect(phone.getByText('Auto-approved')).toBeVisible();
  await phone.pressButton('Back');
  await openTab(phone, 'History');
  await expect(getRequestRow(phone, 'Cheese')).toContainText('Auto-approved');
});

test('the notice of an auto-approval appears on the partner’s phone without a refresh', async ({
  alex,
  sam,
  openPhone,
}) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await expect(samPhone.getByRole('button', { name: 'New Request' })).toBeVisible();

  await sendRequest(alexPhone, { amount: '30.00', title: 'Cheese', categoryName: 'Groceries' });

  await expect(samPhone.getByText('Alex’s “Cheese” was auto-approved.')).toBeVisible();
  await expect(getHeading(samPhone, 'Needs your answer')).toBeHidden();
});

test('a request under the limit in an always-ask category needs the partner’s answer', async ({
  alex,
  sam,
  couple,
  openPhone,
}) => {
  await couple.setAlwaysAsk('Electronics');
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);

  await sendRequest(alexPhone, { amount: '20.00', title: 'Cable', categoryName: 'Electronics' });

  await expect(alexPhone.getByText('Waiting for Sam')).toBeVisible();
  await expect(getHeading(samPhone, 'Needs your answer')).toBeVisible();
  await expect(getRequestRow(samPhone, 'Cable')).toContainText('$20.00');
});

test('"Ask my partner anyway" keeps a request under the limit pending', async ({
  alex,
  sam,
  openPhone,
}) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await alexPhone.pressButton('New Request');
  await fillRequestForm(alexPhone, { amount: '10.00', title: 'Candle' });
  await alexPhone.getByRole('switch', { name: 'Ask my partner anyway' }).click();

  await submitRequestForm(alexPhone);

  await expect(alexPhone.getByText('Waiting for Sam')).toBeVisible();
  await expect(samPhone.getByRole('button', { name: 'Yes to Candle' })).toBeVisible();
});

test('the preview predicts auto-approval for an amount equal to the limit', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });

  await fillRequestForm(phone, { amount: '50.00' });

  await expect(phone.getByText('Will be auto-approved')).toBeVisible();
});

test('the preview says why an amount over the limit needs an answer', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });

  await fillRequestForm(phone, { amount: '50.01' });

  await expect(phone.getByText("Needs your partner's answer")).toBeVisible();
  await expect(phone.getByText('It’s over your $50.00 limit.')).toBeVisible();
});
