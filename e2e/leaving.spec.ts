import { buildRequestLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { getHeading, openTab } from './support/navigationSteps';
import { expectRequestTitles, getRequestRow, queueRequestOffline } from './support/requestSteps';
import { confirmSettingsAction } from './support/settingsSteps';
import { signInThroughUi } from './support/signInThroughUi';

test.describe('leaving a couple', () => {
  test('returns both partners to Pairing, and tells the other without a refresh', async ({
    alex,
    sam,
    openPhone,
  }) => {
    await alex.createRequest({ title: 'Armchair' });
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await samPhone.pressButton('Yes to Armchair');

    await confirmSettingsAction(alexPhone, 'Leave couple');

    await expect(getHeading(alexPhone, 'It takes two')).toBeVisible();
    await expect(getHeading(samPhone, 'It takes two')).toBeVisible();
    await expect(samPhone.getByText(/^Alex left your couple\./)).toBeVisible();
  });

  test('withdraws an open request into a read-only History', async ({ alex, openPhone }) => {
    await alex.createRequest({ title: 'Armchair' });
    const phone = await openPhone(alex);

    await confirmSettingsAction(phone, 'Leave couple');

    await phone.pressButton('History with Sam');
    await getRequestRow(phone, 'Armchair').click();
    await expect(phone.getByText('Withdrawn when the couple ended')).toBeVisible();
    await expect(phone.getByRole('button')).toHaveAccessibleName('Back');
  });

  test('drops the partner’s unsent request with a notice', async ({ alex, sam, openPhone }) => {
    const phone = await openPhone(sam);
    await queueRequestOffline(phone, { title: 'Tent' });
    await alex.api.POST('/couples/leave');

    await phone.goOnline();

    await expect(getHeading(phone, 'It takes two')).toBeVisible();
    await expect(phone.getByText('Your request “Tent” wasn’t sent.')).toBeVisible();
  });
});

test.describe('after pairing again', () => {
  test('the past History opens from Settings', async ({ alex, sam, createUser, openPhone }) => {
    await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
    await alex.api.POST('/couples/leave');
    const robin = await createUser('Robin');
    await alex.joinCouple(await robin.createCouple());
    const phone = await openPhone(alex);
    await phone.pressButton('Settings');

    await phone.pressButton('History with Sam');

    await expectRequestTitles(phone, ['Armchair']);
  });

  test('the new partner sees no past request, in History or through its link', async ({
    alex,
    sam,
    createUser,
    openPhone,
  }) => {
    const request = await sam.transitionRequest(await alex.createRequest(), 'approve');
    await alex.api.POST('/couples/leave');
    const robin = await createUser('Robin');
    await alex.joinCouple(await robin.createCouple());

    const phone = await openPhone(robin, { deepLink: buildRequestLink(request) });

    await expect(phone.getByText('We couldn’t find this. It may no longer exist.')).toBeVisible();
    await phone.pressButton('Back');
    await openTab(phone, 'History');
    await expect(getHeading(phone, 'Agreements you reach will appear here.')).toBeVisible();
  });
});

test.describe('deleting an account', () => {
  test('keeps its requests in the partner’s History under "Former partner"', async ({
    alex,
    sam,
    openPhone,
  }) => {
    await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);

    await confirmSettingsAction(alexPhone, 'Delete account');

    await samPhone.pressButton('History with Former partner');
    await getRequestRow(samPhone, 'Armchair').click();
    await expect(samPhone.getByText('Former partner asked · no limit set')).toBeVisible();
  });

  test('lets its address sign in again as a new user', async ({ alex, openPhone, server }) => {
    const phone = await openPhone(alex);
    await confirmSettingsAction(phone, 'Delete account');

    await signInThroughUi(phone, server, alex.email);

    await phone.pressButton('Settings');
    await expect(phone.getByText('No name yet')).toBeVisible();
    await expect(getHeading(phone, 'Past couples')).toBeHidden();
  });
});
