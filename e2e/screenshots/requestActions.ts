import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  buildLongText,
  longestRequest,
  SAMPLE_AGREEMENT,
  sampleCompromise,
  sampleRequests,
  setLongestName,
} from '../support/sceneData';

test('the Respond sheet', async ({ alex, sam, couple, openPhone }) => {
  await couple.addAgreement(SAMPLE_AGREEMENT);
  const request = await sam.createRequest(sampleRequests.chair);
  const phone = await openPhone(alex, { deepLink: `twoyes://requests/${request.id}` });
  await phone.pressButton('Yes');
  await captureScreen(phone, 'respond-yes', 'Our agreements (1)');
  await phone.getByRole('radio', { name: 'Yes with conditions' }).click();
  await captureScreen(phone, 'respond-note-missing', 'Tell Sam what the conditions are.');
  await phone.getByRole('radio', { name: 'Suggest compromise' }).click();
  await phone.fillField('A lower amount (optional)', '300');
  await phone.fillField('Your suggestion', sampleCompromise.note);
  await phone.pressButton('Our agreements (1)');
  await captureScreen(phone, 'respond-compromise', SAMPLE_AGREEMENT);
  await sam.transitionRequest(request, 'withdraw');
  await captureScreen(phone, 'respond-conflict', 'Your partner just acted on this.');
  await phone.pressButton('Close');
  await captureScreen(phone, 'respond-discard', 'Discard what you typed?');
});

test('questions and the Pause sheet', async ({ alex, sam, openPhone }) => {
  const request = await sam.createRequest(sampleRequests.trip);
  const phone = await openPhone(alex, { deepLink: `twoyes://requests/${request.id}` });
  await phone.pressButton('Pause');
  await captureScreen(phone, 'pause', 'Take a pause');
  await phone.pressButton('Close');
  await phone.pressButton('Ask a question');
  await phone.fillField('Your note', 'Which weekend did you have in mind?');
  await captureScreen(phone, 'question', 'Send to Sam');
  await phone.goOffline();
  await phone.pressButton('Send to Sam');
  await captureScreen(phone, 'sending', 'Stop sending');
});

test('a photo, the reminder and the Withdraw sheet', async ({ alex, sam, server, openPhone }) => {
  const request = await alex.createRequest(sampleRequests.chair);
  await alex.uploadPhoto(request);
  await sam.addComment(request, 'For the bedroom?');
  await server.backdateRequest(request.id, 90);
  const phone = await openPhone(alex, { deepLink: `twoyes://requests/${request.id}` });
  await captureScreen(phone, 'photo-and-reminder', phone.getByLabel('Open photo'));
  await phone.pressButton('Open photo');
  await captureScreen(phone, 'photo-full-screen', phone.getByRole('img', { name: /^Photo of/ }));
  await phone.pressButton('Close');
  await phone.pressButton('Withdraw');
  await captureScreen(phone, 'withdraw', 'Withdraw this request?');
});

test('the longest text', async ({ alex, sam, openPhone }) => {
  await setLongestName(sam);
  const request = await alex.createRequest(longestRequest);
  await sam.transitionRequest(request, 'propose_compromise', {
    note: buildLongText(300),
    compromiseAmountMinor: 99_999_998,
  });
  const phone = await openPhone(alex, { deepLink: `twoyes://requests/${request.id}` });
  await captureScreen(phone, 'longest', /^You asked/);
});
