import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  longestRequest,
  MINUTES_PER_DAY,
  sampleCompromise,
  sampleRequests,
  setLongestName,
} from '../support/sceneData';

test('a new couple', async ({ alex, openPhone }) => {
  await captureScreen(await openPhone(alex), 'empty', 'Agree on a limit');
});

test('open decisions', async ({ alex, sam, couple, server, openPhone }) => {
  await couple.setApprovalLimit(5000);
  const trip = await alex.createRequest(sampleRequests.trip);
  await server.backdateRequest(trip.id, MINUTES_PER_DAY);
  await alex.transitionRequest(trip, 'pause', { durationHours: 24 });
  await server.backdateRequest(trip.id, 176);
  const chair = await alex.createRequest(sampleRequests.chair);
  await sam.transitionRequest(chair, 'propose_compromise', sampleCompromise);
  await server.backdateRequest(chair.id, 70);
  await server.backdateRequest((await sam.createRequest(sampleRequests.headphones)).id, 12);
  await sam.proposeRuleChange({ kind: 'limit', payload: { approvalLimitMinor: 8000 } });
  await captureScreen(await openPhone(alex), 'decisions', 'Rule changes');
  await captureScreen(await openPhone(sam), 'decisions-partner', 'Rule changes');
});

test('notices and a photo', async ({ alex, sam, couple, openPhone }) => {
  await couple.setApprovalLimit(5000);
  await sam.transitionRequest(await alex.createRequest(sampleRequests.dinner), 'approve');
  await sam.transitionRequest(await alex.createRequest(sampleRequests.boots), 'decline');
  await sam.createRequest(sampleRequests.market);
  await sam.transitionRequest(await alex.createRequest(sampleRequests.bike), 'approve');
  await sam.uploadPhoto(await sam.createRequest(sampleRequests.chair));
  const phone = await openPhone(alex);
  await captureScreen(phone, 'notices', phone.getByRole('img', { name: 'Photo' }));
  await sam.createRequest(sampleRequests.headphones);
  await captureScreen(phone, 'toast', 'Sam has a request for you.');
});

test('offline without notifications', async ({ alex, sam, openPhone }) => {
  await alex.createRequest(sampleRequests.bike);
  const boots = await sam.createRequest(sampleRequests.boots);
  const phone = await openPhone(alex, { deviceState: { notificationPermission: 'denied' } });
  await phone.pressButton('Yes to Leather boots');
  await phone.goOffline();
  await phone.pressButton('Go for it!');
  await phone.pressButton('Confirm');
  await phone.pressButton('Back');
  await captureScreen(phone, 'offline', 'Sending…');
  await sam.transitionRequest(boots, 'withdraw');
  await phone.goOnline();
  await captureScreen(phone, 'dropped-action', 'Your partner just acted on this.');
});

test('the longest text', async ({ alex, sam, openPhone }) => {
  await setLongestName(sam);
  await alex.createRequest(longestRequest);
  await captureScreen(await openPhone(alex), 'longest-row', 'Waiting');
  await sam.createRequest(longestRequest);
  await captureScreen(await openPhone(alex), 'longest-card', 'Needs your answer');
});
