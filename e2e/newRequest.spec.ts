import { buildRequestLink, NEW_REQUEST_LINK } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { getHeading } from './support/navigationSteps';
import {
  expectRequestTitles,
  fillRequestForm,
  sendRequest,
  submitRequestForm,
} from './support/requestSteps';

test.describe('in euros', () => {
  test.use({ currency: 'EUR' });

  test('12,50 typed on a German phone reaches an American phone as €12.50', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const [germanPhone, americanPhone] = await Promise.all([
      openPhone(alex, { contextOptions: { locale: 'de-DE' } }),
      openPhone(sam),
    ]);

    await sendRequest(germanPhone, { amount: '12,50' });

    await expect(germanPhone.getByText('12,50 €')).toBeVisible();
    await expect(americanPhone.getByText('€12.50')).toBeVisible();
  });
});

test('invalid fields get inline errors and keep what was typed', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  await phone.fillField('Amount', '1.250');
  await phone.fillField('Link (optional)', 'ftp://shop.example');

  await phone.pressButton('Ask Sam');

  await expect(phone.getByRole('alert')).toHaveText([
    'Use at most 2 decimals.',
    'Say what you’d like to buy.',
    'Choose a category.',
    'Enter a web address, like https://shop.example/item.',
  ]);
  await expect(phone.getByRole('textbox', { name: 'Amount' })).toHaveValue('1.250');
});

test('the app and the server accept a title of 80 emoji', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);

  await sendRequest(phone, { title: '🎁'.repeat(80) });

  await expect(phone.getByText('Waiting for Sam')).toBeVisible();
  await expect(getHeading(phone, '🎁'.repeat(80))).toBeVisible();
});

test('a link typed without a scheme opens in the browser as https', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  await fillRequestForm(phone);
  await phone.fillField('Link (optional)', 'shop.example/chair');
  await submitRequestForm(phone);

  await phone.getByRole('link', { name: 'Open shop.example' }).click();

  await phone.expectDevice('openedUrls').toEqual(['https://shop.example/chair']);
});

test('"Paste link" takes the link out of the copied text', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, {
    deepLink: NEW_REQUEST_LINK,
    deviceState: { clipboardText: 'Look at this https://shop.example/a?b=1' },
  });

  await phone.pressButton('Paste link');

  await expect(phone.getByLabel('Link (optional)')).toHaveValue('https://shop.example/a?b=1');
});

test('the new-request link fills in the title and the link', async ({ alex, openPhone }) => {
  const deepLink = `${NEW_REQUEST_LINK}?link=https%3A%2F%2Fshop.example%2Flamp&title=Desk%20lamp`;

  const phone = await openPhone(alex, { deepLink });

  await expect(phone.getByLabel('What is it?')).toHaveValue('Desk lamp');
  await expect(phone.getByLabel('Link (optional)')).toHaveValue('https://shop.example/lamp');
});

test('an unfinished request survives a restart', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  await fillRequestForm(phone, { amount: '80.60', title: 'Tent', categoryName: 'Travel' });

  await phone.restartApp();

  await phone.pressButton('New Request');
  await expect(phone.getByLabel('Amount')).toHaveValue('80.60');
  await expect(phone.getByLabel('What is it?')).toHaveValue('Tent');
  await expect(phone.getByRole('radio', { name: 'Travel' })).toBeChecked();
});

test('a sent request leaves no draft', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await sendRequest(phone);
  await phone.pressButton('Back');

  await phone.pressButton('New Request');

  await expect(phone.getByLabel('What is it?')).toHaveValue('');
});

test('"Ask again" prefills New Request from a closed request', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest({
    title: 'Tent',
    amountMinor: 8060,
    categoryName: 'Travel',
    reason: 'Ours leaks',
  });
  await sam.transitionRequest(request, 'decline');
  const phone = await openPhone(alex, { deepLink: buildRequestLink(request) });

  await phone.pressButton('Ask again');

  await expect(phone.getByLabel('Amount')).toHaveValue('80.60');
  await expect(phone.getByLabel('What is it?')).toHaveValue('Tent');
  await expect(phone.getByRole('radio', { name: 'Travel' })).toBeChecked();
  await expect(phone.getByLabel('Why? (optional)')).toHaveValue('Ours leaks');
});

test('"Withdraw and edit" replaces the request on the partner’s Home', async ({
  alex,
  sam,
  openPhone,
}) => {
  const deepLink = buildRequestLink(await alex.createRequest({ title: 'Armchair' }));
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex, { deepLink }), openPhone(sam)]);
  await alexPhone.pressButton('Withdraw');
  await alexPhone.pressButton('Withdraw and edit');
  await alexPhone.fillField('What is it?', 'Sofa');

  await submitRequestForm(alexPhone);

  await expectRequestTitles(samPhone, ['Sofa']);
});
