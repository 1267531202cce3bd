import { buildRequestLink, NEW_REQUEST_LINK } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigationSteps';
import type { Phone } from './support/Phone';

/** Starts on Home, where the pending change has `summary`. */
async function confirmRuleChange(phone: Phone, summary: string) {
  await phone.pressButton(`${summary}, Review`);
  await phone.pressButton('Confirm');
}

async function proposeCategory(phone: Phone, name: string) {
  await openTab(phone, 'Rules');
  await phone.pressButton('Add category');
  await phone.fillField('Category name', name);
  await phone.pressButton('Propose to Sam');
}

test.describe('categories', () => {
  test('the always-ask switch stays off until the partner confirms', async ({
    alex,
    openPhone,
  }) => {
    const phone = await openPhone(alex);
    await openTab(phone, 'Rules');

    await phone.getByRole('switch', { name: 'Always ask: Travel' }).click();

    await expect(phone.getByLabel('Travel: Always ask, Waiting for Sam')).toBeVisible();
    await expect(phone.getByRole('switch', { name: 'Always ask: Travel' })).not.toBeChecked();
  });

  test('a confirmed always-ask change turns the switch on', async ({ alex, sam, openPhone }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(alexPhone, 'Rules');
    await alexPhone.getByRole('switch', { name: 'Always ask: Travel' }).click();

    await confirmRuleChange(samPhone, 'Category rule, Travel: Always ask');

    await expect(alexPhone.getByRole('switch', { name: 'Always ask: Travel' })).toBeChecked();
  });

  test('a confirmed custom category is offered in New Request', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await proposeCategory(alexPhone, 'Garden');

    await confirmRuleChange(samPhone, 'New category, Garden');

    await alexPhone.openDeepLink(NEW_REQUEST_LINK);
    await expect(alexPhone.getByRole('radio', { name: 'Garden' })).toBeVisible();
  });

  test('a category name that differs only in case is refused', async ({ alex, openPhone }) => {
    const phone = await openPhone(alex);

    await proposeCategory(phone, 'TRAVEL');

    await expect(phone.getByRole('alert')).toHaveText(
      'You already have a category with this name.',
    );
  });

  test('an archived category is no longer offered in New Request', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(alexPhone, 'Rules');
    await alexPhone.pressButton('Archive a category');
    await alexPhone.getByRole('radio', { name: 'Travel' }).click();
    await alexPhone.pressButton('Propose to Sam');

    await confirmRuleChange(samPhone, 'Archive a category, Travel');

    await alexPhone.openDeepLink(NEW_REQUEST_LINK);
    await expect(alexPhone.getByRole('radio', { name: 'Groceries' })).toBeVisible();
    await expect(alexPhone.getByRole('radio', { name: 'Travel' })).toBeHidden();
  });
});

test.describe('written agreements', () => {
  test('a confirmed agreement is listed in Shared Rules', async ({ alex, sam, openPhone }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(alexPhone, 'Rules');
    await alexPhone.pressButton('Add an agreement');
    await alexPhone.fillField('What do you agree on?', 'Gifts stay secret');
    await alexPhone.pressButton('Propose to Sam');

    await confirmRuleChange(samPhone, 'New agreement, Gifts stay secret');

    await expect(alexPhone.getByLabel('Remove agreement: Gifts stay secret')).toBeVisible();
  });

  test('an agreement is removed when the partner confirms', async ({
    alex,
    sam,
    couple,
    openPhone,
  }) => {
    await couple.addAgreement('Gifts stay secret');
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(alexPhone, 'Rules');
    await alexPhone.pressButton('Remove agreement: Gifts stay secret');
    await alexPhone.pressButton('Propose to Sam');
    await expect(alexPhone.getByText('Remove · Waiting for Sam')).toBeVisible();

    await confirmRuleChange(samPhone, 'Remove an agreement, Gifts stay secret');

    await expect(alexPhone.getByText('Gifts stay secret')).toBeHidden();
  });

  test('"Save as rule" turns a request’s conditions into an agreement that names the request', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const request = await alex.createRequest({ title: 'Armchair' });
    await sam.transitionRequest(request, 'approve_with_conditions', { note: 'Measure first' });
    const alexPhone = await openPhone(alex, { deepLink: buildRequestLink(request) });
    const samPhone = await openPhone(sam);
    await alexPhone.pressButton('Save as rule');
    await alexPhone.pressButton('Propose to Sam');

    await confirmRuleChange(samPhone, 'New agreement, Measure first');

    await samPhone.pressButton('Done');
    await openTab(samPhone, 'Rules');
    await expect(samPhone.getByText('Measure first')).toBeVisible();
    await expect(samPhone.getByText(/^From “Armchair”/)).toBeVisible();
  });
});
