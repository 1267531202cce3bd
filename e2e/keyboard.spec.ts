import { expect, test } from './support/fixtures';
import { SMALL_SCREEN } from './support/screenSizes';

// The browser has no on-screen keyboard, so the window shrinks by the height of one.
const KEYBOARD_HEIGHT = 260;

test('the Respond note and Confirm stay above the keyboard', async ({ alex, sam, openPhone }) => {
  const request = await alex.createRequest();
  const phone = await openPhone(sam, {
    deepLink: `twoyes://requests/${request.id}`,
    contextOptions: { viewport: SMALL_SCREEN },
  });
  await phone.pressButton('Suggest compromise');
  await phone.fillField('Your suggestion', 'Second-hand?');

  await phone.page.setViewportSize({
    ...SMALL_SCREEN,
    height: SMALL_SCREEN.height - KEYBOARD_HEIGHT,
  });

  await expect(phone.getByLabel('Your suggestion')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('button', { name: 'Confirm' })).toBeInViewport({ ratio: 1 });
});

test('submitting an empty request focuses the first invalid field', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex, { deepLink: 'twoyes://requests/new' });

  await phone.pressButton('Ask Sam');

  await expect(phone.getByLabel('Amount')).toBeFocused();
});
