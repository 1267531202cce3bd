import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const screens = [
  { name: 'startup', endpoint: 'GET /me' },
  { name: 'home', endpoint: 'GET /requests' },
  { name: 'history', endpoint: 'GET /requests', tab: 'History' },
  { name: 'rules', endpoint: 'GET /rules', tab: 'Rules' },
  { name: 'new-request', endpoint: 'GET /rules', path: 'requests/new' },
  { name: 'request', endpoint: 'GET /requests/*', path: `requests/${randomUUID()}` },
  { name: 'rule-change', endpoint: 'GET /rule-changes/*', path: `rule-changes/${randomUUID()}` },
] as const;

for (const screen of screens) {
  test(screen.name, async ({ alex, openPhone }) => {
    const phone = await openPhone();
    await phone.faults.failCalls(screen.endpoint);
    const releaseCalls = await phone.faults.holdCalls(screen.endpoint);
    const deepLink = 'path' in screen ? `twoyes://${screen.path}` : undefined;
    await phone.restartApp({ credentials: alex.credentials, deepLink });
    if ('tab' in screen) {
      await phone.getByRole('tab', { name: screen.tab }).click();
    }
    await captureScreen(phone, `${screen.name}-loading`, phone.getByRole('progressbar'));
    releaseCalls();
    await captureScreen(phone, `${screen.name}-error`, 'Retry');
  });
}
