import { buildRequestLink, NEW_REQUEST_LINK } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { fillRequestForm, getRequestRow, submitRequestForm } from './support/requestSteps';

/** Starts on New Request. */
async function fillRequestFormWithPhoto(phone: Phone) {
  await fillRequestForm(phone, { title: 'Armchair' });
  await phone.pickImage(phone.getByRole('button', { name: 'Add a photo' }));
  await expect(phone.getByText('Photo added')).toBeVisible();
}

function getCardPhoto(phone: Phone) {
  return getRequestRow(phone, 'Armchair').getByLabel('Photo');
}

test('a photo appears on the partner’s card', async ({ alex, sam, openPhone }) => {
  const alexPhone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  const samPhone = await openPhone(sam);
  await fillRequestFormWithPhoto(alexPhone);

  await submitRequestForm(alexPhone);

  await expect(getCardPhoto(samPhone)).toBeVisible();
});

test('a photo opens full screen from Detail', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  await alex.uploadPhoto(request);
  const phone = await openPhone(sam, { deepLink: buildRequestLink(request) });

  await phone.pressButton('Open photo');

  await expect(phone.getByLabel('Photo of Armchair')).toBeVisible();
});

test('a photo added offline survives a restart and reaches the partner', async ({
  alex,
  sam,
  openPhone,
}) => {
  const alexPhone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  const samPhone = await openPhone(sam);
  await fillRequestFormWithPhoto(alexPhone);
  await alexPhone.goOffline();
  await submitRequestForm(alexPhone);
  await alexPhone.restartApp();

  await alexPhone.goOnline();

  await expect(getCardPhoto(samPhone)).toBeVisible();
});

test('a slow upload does not delay an answer', async ({ alex, sam, openPhone }) => {
  await sam.createRequest({ title: 'Tent' });
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  await phone.faults.holdCalls('PUT /requests/*/photo');
  await fillRequestFormWithPhoto(phone);
  await submitRequestForm(phone);
  await expect(phone.getByText('Your photo is on its way')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Yes to Tent');

  await phone.pressButton('Confirm');

  await expect(phone.getByText('Approved')).toBeVisible();
});

test('a file that the server refuses gives a notice and keeps the request', async ({
  alex,
  openPhone,
}) => {
  const phone = await openPhone(alex, { deepLink: NEW_REQUEST_LINK });
  // The picker returns only images, so the file is replaced in transit.
  await phone.page.route('/api/requests/*/photo', route => route.continue({ postData: 'text' }));
  await fillRequestFormWithPhoto(phone);

  await submitRequestForm(phone);

  await expect(phone.getByRole('alert')).toHaveText('That file isn’t a photo we can read.');
  await expect(phone.getByText('Waiting for Sam')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Open photo' })).toBeHidden();
});

test('a denied camera offers the system settings', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, {
    deepLink: NEW_REQUEST_LINK,
    deviceState: { imagePickerStatus: 'denied' },
  });
  await phone.pressButton('Take a photo');

  await phone.pressButton('Open settings');

  await phone.expectDevice('openedUrls').toEqual(['app-settings:']);
});

test('"Ask again" sends the photo with the new request', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest({ title: 'Armchair' });
  await alex.uploadPhoto(request);
  await sam.transitionRequest(request, 'decline');
  const alexPhone = await openPhone(alex, { deepLink: buildRequestLink(request) });
  const samPhone = await openPhone(sam);
  await alexPhone.pressButton('Ask again');

  await alexPhone.pressButton('Ask Sam');

  await expect(getCardPhoto(samPhone)).toBeVisible();
});
