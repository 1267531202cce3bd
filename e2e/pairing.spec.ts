import { addHours } from 'date-fns';
import { restartAppAt } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { getHeading, openTab } from './support/navigationSteps';
import { createCouple, getInviteCode, submitJoinForm } from './support/pairingSteps';

const EMPTY_HOME_TEXT = 'No open decisions. Start one before you buy.';

test.describe('inviting', () => {
  test('a couple with one member sees its invite code instead of New Request', async ({
    createUser,
    openPhone,
  }) => {
    const phone = await openPhone(await createUser('Robin'));

    await createCouple(phone, 'Robin');

    await expect(phone.getByText(/^Expires in (48 h 00|47 h 59) min$/)).toBeVisible();
    await expect(phone.getByRole('button', { name: 'New Request' })).toBeHidden();
  });

  test('a currency found by search becomes the couple’s currency', async ({
    createUser,
    openPhone,
  }) => {
    const phone = await openPhone(await createUser('Robin'));
    await phone.pressButton('Create couple');
    await phone.fillField('Your name', 'Robin');
    await phone.pressButton(/^Currency/);
    await phone.getByRole('searchbox').fill('yen');
    await phone.getByRole('radio', { name: 'Japanese Yen' }).click();

    await phone.pressButton('Create couple');

    await phone.pressButton('Settings');
    await expect(phone.getByText('Japanese Yen')).toBeVisible();
  });

  test('"Copy code" puts the invite code on the clipboard', async ({ createUser, openPhone }) => {
    const robin = await createUser('Robin');
    const code = await robin.createCouple();
    const phone = await openPhone(robin);

    await phone.pressButton('Copy code');

    await phone.expectDevice('clipboardText').toBe(code);
  });

  test('"Share code" shares the code and its join link', async ({ createUser, openPhone }) => {
    const robin = await createUser('Robin');
    const code = await robin.createCouple();
    const phone = await openPhone(robin);

    await phone.pressButton('Share code');

    await phone
      .expectDevice('sharedTexts')
      .toEqual([expect.stringContaining(`the code ${code}, or open twoyes://join/${code}`)]);
  });

  test('"Get a new code" replaces an expired code', async ({ createUser, openPhone }) => {
    const robin = await createUser('Robin');
    await robin.createCouple();
    const phone = await openPhone(robin);
    const expiredCode = await getInviteCode(phone).innerText();
    await restartAppAt(phone, addHours(new Date(), 49));

    await phone.pressButton('Get a new code');

    await expect(getInviteCode(phone)).not.toHaveText(expiredCode);
  });

  test('the inviter’s Home follows the partner’s join without a refresh', async ({
    createUser,
    openPhone,
  }) => {
    const [robin, kim] = await Promise.all([createUser('Robin'), createUser('Kim')]);
    const code = await robin.createCouple();
    const phone = await openPhone(robin);
    await expect(getHeading(phone, 'Invite your partner')).toBeVisible();

    await kim.joinCouple(code);

    await expect(phone.getByText('Kim joined. You can now decide together.')).toBeVisible();
    await expect(phone.getByRole('button', { name: 'New Request' })).toBeVisible();
  });
});

test.describe('joining', () => {
  test('a code typed in lower case with a hyphen joins the couple', async ({
    createUser,
    openPhone,
  }) => {
    const [robin, kim] = await Promise.all([createUser('Robin'), createUser('Kim')]);
    const code = (await robin.createCouple()).toLowerCase();
    const phone = await openPhone(kim);
    await phone.pressButton('Join');

    await submitJoinForm(phone, `${code.slice(0, 3)}-${code.slice(3)}`, 'Kim');

    await expect(getHeading(phone, EMPTY_HOME_TEXT)).toBeVisible();
  });

  test('an unknown code gets an inline error', async ({ createUser, openPhone }) => {
    const phone = await openPhone(await createUser('Kim'));
    await phone.pressButton('Join');

    await submitJoinForm(phone, 'K7M4QX', 'Kim');

    await expect(phone.getByRole('alert')).toHaveText(
      'That code is invalid or has expired. Check it with your partner.',
    );
  });

  test('a third user is told "This couple is full."', async ({ createUser, openPhone }) => {
    const [robin, kim] = await Promise.all([createUser('Robin'), createUser('Kim')]);
    const code = await robin.createCouple();
    await kim.joinCouple(code);
    const phone = await openPhone(await createUser('Jo'));
    await phone.pressButton('Join');

    await submitJoinForm(phone, code, 'Jo');

    await expect(phone.getByRole('alert')).toHaveText('This couple is full.');
  });

  test('one’s own code gets a specific error', async ({ createUser, openPhone }) => {
    const robin = await createUser('Robin');
    const code = await robin.createCouple();
    const phone = await openPhone(robin);
    await phone.pressButton('Enter my partner’s code instead');

    await submitJoinForm(phone, code, 'Robin');

    await expect(phone.getByRole('alert')).toHaveText(
      'That’s your own code. Send it to your partner, or enter theirs.',
    );
  });

  test('joining offline says that it needs a connection', async ({ createUser, openPhone }) => {
    const phone = await openPhone(await createUser('Kim'));
    await phone.pressButton('Join');
    await phone.goOffline();

    await submitJoinForm(phone, 'K7M4QX', 'Kim');

    await expect(phone.getByRole('alert')).toHaveText('You’re offline. This needs a connection.');
  });

  test('partners who both pressed "Create couple" can still pair', async ({
    createUser,
    openPhone,
  }) => {
    const robinPhone = await openPhone(await createUser('Robin'));
    const kimPhone = await openPhone(await createUser('Kim'));
    const code = await createCouple(robinPhone, 'Robin');
    await createCouple(kimPhone, 'Kim');
    await kimPhone.pressButton('Enter my partner’s code instead');

    await submitJoinForm(kimPhone, code, 'Kim');

    await expect(getHeading(kimPhone, EMPTY_HOME_TEXT)).toBeVisible();
    await expect(getHeading(robinPhone, EMPTY_HOME_TEXT)).toBeVisible();
  });
});

test('a new couple starts with an empty Home and an empty History', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);

  await expect(getHeading(phone, EMPTY_HOME_TEXT)).toBeVisible();
  await openTab(phone, 'History');
  await expect(getHeading(phone, 'Agreements you reach will appear here.')).toBeVisible();
});
