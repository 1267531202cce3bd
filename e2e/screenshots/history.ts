import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  longestRequest,
  MINUTES_PER_DAY,
  sampleCompromise,
  sampleRequests,
} from '../support/sceneData';

test('an empty History', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.getByRole('tab', { name: 'History' }).click();
  await captureScreen(phone, 'empty', 'Agreements you reach will appear here.');
  await alex.transitionRequest(await alex.createRequest(longestRequest), 'withdraw');
  await captureScreen(phone, 'longest', '$999,999.99');
});

test('browsing and filtering', async ({ alex, sam, couple, server, openPhone }) => {
  await couple.setApprovalLimit(5000);
  const bike = await alex.createRequest(sampleRequests.bike);
  await sam.transitionRequest(bike, 'approve_with_conditions', { note: 'After payday' });
  const market = await sam.createRequest(sampleRequests.market);
  await sam.transitionRequest(market, 'mark_bought');
  await server.backdateRequest(market.id, 2 * MINUTES_PER_DAY);
  const chair = await alex.createRequest(sampleRequests.chair);
  await alex.uploadPhoto(chair);
  await sam.transitionRequest(chair, 'propose_compromise', sampleCompromise);
  await alex.transitionRequest(chair, 'accept_compromise');
  await server.backdateRequest(chair.id, 5 * MINUTES_PER_DAY);
  const boots = await sam.createRequest(sampleRequests.boots);
  await alex.transitionRequest(boots, 'decline');
  await server.backdateRequest(boots.id, 32 * MINUTES_PER_DAY);
  const dinner = await alex.createRequest(sampleRequests.dinner);
  await sam.transitionRequest(dinner, 'approve');
  await server.backdateRequest(dinner.id, 35 * MINUTES_PER_DAY);

  const phone = await openPhone(alex);
  await phone.getByRole('tab', { name: 'History' }).click();
  await captureScreen(phone, 'list', phone.getByLabel('Photo'));
  await phone.pressButton('Month');
  await captureScreen(phone, 'month-filter', 'All months');
  await phone.pressButton('Close');
  await phone.pressButton('Category');
  await captureScreen(phone, 'category-filter', 'All categories');
  await phone.getByRole('radio', { name: 'Travel' }).click();
  await captureScreen(phone, 'no-results', 'Nothing matches');
  await phone.pressButton('Clear filters');
  await phone.goOffline();
  await captureScreen(phone, 'offline', /saved on this phone/);
});
