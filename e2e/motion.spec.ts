import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { getRequestRow, sendRequest } from './support/requestSteps';
import { REGULAR_SCREEN } from './support/screenSizes';

const WITH_MOTION = { contextOptions: { reducedMotion: 'no-preference' } } as const;

/** Drags the open sheet by its title to the bottom of the screen. */
async function dragSheetDown(phone: Phone) {
  const { mouse } = phone.page;
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toBeInViewport({ ratio: 1 });
  await sheet.getByRole('heading').hover();
  await mouse.down();
  await mouse.move(REGULAR_SCREEN.width / 2, REGULAR_SCREEN.height - 1, { steps: 10 });
  await mouse.up();
}

test('partners ask and answer with motion on', async ({ alex, sam, openPhone }) => {
  const alexPhone = await openPhone(alex, WITH_MOTION);
  const samPhone = await openPhone(sam, WITH_MOTION);
  await sendRequest(alexPhone, { title: 'Armchair' });
  await samPhone.pressButton('Yes to Armchair');

  await samPhone.pressButton('Confirm');

  await expect(alexPhone.getByText('You both agreed')).toBeVisible();
  await expect(samPhone.getByText('You both agreed')).toBeVisible();
});

test('dragging a sheet down dismisses it', async ({ alex, sam, openPhone }) => {
  await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam, WITH_MOTION);
  await phone.pressButton('Yes to Armchair');

  await dragSheetDown(phone);

  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(getRequestRow(phone, 'Armchair')).toBeVisible();
});

test('dragging down a sheet with typed text asks before discarding it', async ({
  alex,
  sam,
  openPhone,
}) => {
  await alex.createRequest({ title: 'Armchair' });
  const phone = await openPhone(sam, WITH_MOTION);
  await phone.pressButton('Yes to Armchair');
  await phone.fillField('Note (optional)', 'Good find');

  await dragSheetDown(phone);

  await expect(phone.getByRole('alert')).toHaveText('Discard what you typed?');
  await expect(phone.getByLabel('Note (optional)')).toHaveValue('Good find');
});
