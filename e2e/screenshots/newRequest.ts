import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { longestRequest, setLongestName } from '../support/sceneData';

const deepLink = 'twoyes://requests/new';

test('filling the form', async ({ alex, couple, openPhone }) => {
  await couple.setApprovalLimit(5000);
  const phone = await openPhone(alex, { deepLink });
  await captureScreen(phone, 'empty', 'Your shared rules apply');
  await phone.pressButton('Ask Sam');
  await captureScreen(phone, 'errors', 'Choose a category.');
  await phone.fillField('Amount', '35');
  await phone.fillField('What is it?', 'Rain jacket');
  await phone.getByRole('radio', { name: 'Clothing' }).click();
  await captureScreen(phone, 'auto-approval', 'Will be auto-approved');
  await phone.fillField('Why? (optional)', 'The old one leaks at the seams.');
  await phone.fillField('Link (optional)', 'shop.example/storm');
  await phone.fillField('Amount', '89.00');
  await captureScreen(phone, 'over-limit', 'It’s over your $50.00 limit.');
  await phone.pickImage(phone.getByRole('button', { name: 'Add a photo' }));
  await captureScreen(phone, 'photo', phone.getByRole('img', { name: 'Photo' }));
  await phone.pressButton('Close');
  await phone.goOffline();
  await phone.pressButton('New Request');
  await captureScreen(phone, 'draft-offline', /We kept your unfinished request/);
});

test('a denied camera', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, { deepLink, deviceState: { imagePickerStatus: 'denied' } });
  await phone.pressButton('Take a photo');
  await captureScreen(phone, 'camera-denied', 'Open settings');
});

test('the longest text', async ({ alex, sam, openPhone }) => {
  await setLongestName(sam);
  const phone = await openPhone(alex, { deepLink });
  await phone.fillField('Amount', '999,999.99');
  await phone.fillField('Why? (optional)', longestRequest.reason);
  await phone.fillField('What is it?', longestRequest.title);
  await captureScreen(phone, 'longest', /^Ask Samuel/);
});
