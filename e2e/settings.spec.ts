import { expect, test } from './support/fixtures';
import { getHeading } from './support/navigationSteps';
import type { Phone } from './support/Phone';
import { getRequestRow } from './support/requestSteps';

const DARK_THEME_TEXT_COLOR = 'rgb(244, 242, 239)';

async function readSharedFile(phone: Phone) {
  await phone.expectDevice('sharedFiles').toMatchObject([{ mimeType: 'text/csv' }]);
  const [file] = await phone.getDeviceValue('sharedFiles');
  const response = await fetch(String(file?.uri));
  return response.text();
}

test('a new name appears on the partner’s phone', async ({ alex, sam, openPhone }) => {
  await sam.createRequest({ title: 'Tent' });
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await alexPhone.pressButton('Settings');
  await alexPhone.pressButton('Edit your name');
  await alexPhone.fillField('Your name', 'Lexi');

  await alexPhone.pressButton('Save');

  await expect(getRequestRow(samPhone, 'Tent')).toContainText('Waiting for Lexi');
});

test('the dark appearance survives a restart', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.pressButton('Settings');
  await phone.pressButton('Appearance, System');
  await phone.getByRole('radio', { name: 'Dark' }).click();

  await phone.restartApp();

  await expect(getHeading(phone, 'Home')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the export is a CSV file with a row for each closed request and no sum', async ({
  alex,
  sam,
  openPhone,
}) => {
  await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
  await alex.createRequest({ title: 'Tent' });
  const phone = await openPhone(sam);
  await phone.pressButton('Settings');

  await phone.pressButton('Export our history');

  const lines = (await readSharedFile(phone)).trim().split('\r\n');
  expect(lines).toEqual([
    expect.stringContaining('"Closed (America/Los_Angeles)","Asked by","Title"'),
    expect.stringContaining('"Alex","Armchair","Home","249.00","","USD","Approved"'),
  ]);
});

test('the title =1+1 stays text in the export', async ({ alex, sam, openPhone }) => {
  await sam.transitionRequest(await alex.createRequest({ title: '=1+1' }), 'approve');
  const phone = await openPhone(sam);
  await phone.pressButton('Settings');

  await phone.pressButton('Export our history');

  expect(await readSharedFile(phone)).toContain(`"'=1+1"`);
});
