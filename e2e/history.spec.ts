import { differenceInMinutes } from 'date-fns';
import type { ApiUser } from './support/ApiUser';
import { restartAppAt } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { getHeading, openTab, scrollToRow } from './support/navigationSteps';
import { expectRequestTitles, getRequestRow } from './support/requestSteps';

const PAGE_SIZE = 30;

function createAutoApprovedRequest(requester: ApiUser, title: string, categoryName = 'Home') {
  return requester.createRequest({ title, categoryName, amountMinor: 1000 });
}

test.beforeEach(({ couple }) => couple.setApprovalLimit(5000));

test('scrolling to the end loads the next page', async ({ alex, openPhone }) => {
  await createAutoApprovedRequest(alex, 'First purchase');
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => createAutoApprovedRequest(alex, 'Coffee')),
  );
  const phone = await openPhone(alex);
  await openTab(phone, 'History');

  await scrollToRow(phone, getRequestRow(phone, 'First purchase'));

  await expect(getRequestRow(phone, 'First purchase')).toHaveCount(1);
});

test.describe('the outcome filter', () => {
  test.beforeEach(async ({ alex, sam }) => {
    await createAutoApprovedRequest(alex, 'Cheese');
    await sam.transitionRequest(await alex.createRequest({ title: 'Armchair' }), 'approve');
    await sam.transitionRequest(await alex.createRequest({ title: 'Drone' }), 'decline');
    await alex.transitionRequest(await alex.createRequest({ title: 'Tent' }), 'withdraw');
    await alex.createRequest({ title: 'Sofa' });
  });

  const cases = [
    { outcome: 'All', expectedTitles: ['Tent', 'Drone', 'Armchair', 'Cheese'] },
    { outcome: 'Agreed', expectedTitles: ['Armchair'] },
    { outcome: 'Automatic', expectedTitles: ['Cheese'] },
    { outcome: 'Declined', expectedTitles: ['Drone'] },
    { outcome: 'Withdrawn', expectedTitles: ['Tent'] },
  ];

  cases.forEach(({ outcome, expectedTitles }) => {
    test(`"${outcome}" lists its closed requests, newest first`, async ({ sam, openPhone }) => {
      const phone = await openPhone(sam);
      await openTab(phone, 'History');

      await phone.getByRole('tab', { name: outcome }).click();

      await expectRequestTitles(phone, expectedTitles);
    });
  });
});

test('the category filter lists only that category', async ({ alex, openPhone }) => {
  await createAutoApprovedRequest(alex, 'Cheese', 'Groceries');
  await createAutoApprovedRequest(alex, 'Cable', 'Electronics');
  const phone = await openPhone(alex);
  await openTab(phone, 'History');
  await phone.pressButton('Category');

  await phone.getByRole('radio', { name: 'Groceries' }).click();

  await expectRequestTitles(phone, ['Cheese']);
});

test('a request closed at 02:00 UTC on April 1 belongs to March in Los Angeles', async ({
  alex,
  openPhone,
  server,
}) => {
  const cheese = await createAutoApprovedRequest(alex, 'Cheese');
  const cable = await createAutoApprovedRequest(alex, 'Cable');
  await server.backdateRequest(cheese.id, differenceInMinutes(Date.now(), '2026-04-01T02:00Z'));
  await server.backdateRequest(cable.id, differenceInMinutes(Date.now(), '2026-04-01T08:00Z'));
  const phone = await openPhone(alex, { contextOptions: { timezoneId: 'America/Los_Angeles' } });
  await restartAppAt(phone, new Date('2026-04-15T12:00Z'));
  await openTab(phone, 'History');
  await phone.pressButton('Month');

  await phone.getByRole('radio', { name: 'March' }).click();

  await expectRequestTitles(phone, ['Cheese']);
  await expect(getHeading(phone, 'March')).toBeVisible();
});

test.describe('search', () => {
  test.beforeEach(async ({ alex }) => {
    await createAutoApprovedRequest(alex, 'Écran');
    await createAutoApprovedRequest(alex, '100% wool scarf');
  });

  test('ignores case and accents', async ({ alex, openPhone }) => {
    const phone = await openPhone(alex);
    await openTab(phone, 'History');

    await phone.getByRole('searchbox').fill('ecran');

    await expectRequestTitles(phone, ['Écran']);
  });

  test('treats % as text', async ({ alex, openPhone }) => {
    const phone = await openPhone(alex);
    await openTab(phone, 'History');

    await phone.getByRole('searchbox').fill('%');

    await expectRequestTitles(phone, ['100% wool scarf']);
  });

  test('without a match offers "Clear filters", which restores the list', async ({
    alex,
    openPhone,
  }) => {
    const phone = await openPhone(alex);
    await openTab(phone, 'History');
    await phone.getByRole('searchbox').fill('piano');
    await expect(getHeading(phone, 'Nothing matches')).toBeVisible();

    await phone.pressButton('Clear filters');

    await expectRequestTitles(phone, ['100% wool scarf', 'Écran']);
    await expect(phone.getByRole('searchbox')).toHaveValue('');
  });
});
