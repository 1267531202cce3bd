import { buildRuleChangeLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { getHeading, openTab } from './support/navigationSteps';
import type { Phone } from './support/Phone';

const LIMIT_OF_80 = { kind: 'limit', payload: { approvalLimitMinor: 8000 } } as const;

async function fillNewLimit(phone: Phone, limit: string) {
  await openTab(phone, 'Rules');
  await phone.pressButton('Change the approval limit');
  await phone.fillField('New limit (USD)', limit);
}

test('a new couple’s Home invites them to agree on a limit', async ({ alex, sam, openPhone }) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
  await alexPhone.pressButton('Agree on a limit');
  await alexPhone.fillField('New limit (USD)', '50');

  await alexPhone.pressButton('Propose to Sam');

  await expect(getHeading(samPhone, 'Rule changes')).toBeVisible();
  await expect(samPhone.getByText('Always ask → $50.00')).toBeVisible();
});

test.describe('with a limit of $50.00', () => {
  test.beforeEach(({ couple }) => couple.setApprovalLimit(5000));

  test('the limit stays as it is while a new one is proposed', async ({ alex, sam, openPhone }) => {
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(samPhone, 'Rules');
    await fillNewLimit(alexPhone, '80.00');

    await alexPhone.pressButton('Propose to Sam');

    await expect(alexPhone.getByText('You proposed $80.00')).toBeVisible();
    await expect(alexPhone.getByText('$50.00')).toBeVisible();
    await expect(samPhone.getByText('Alex proposes $80.00')).toBeVisible();
    await expect(samPhone.getByText('$50.00')).toBeVisible();
  });

  test('the limit changes when the partner confirms', async ({ alex, sam, openPhone }) => {
    await alex.proposeRuleChange(LIMIT_OF_80);
    const [alexPhone, samPhone] = await Promise.all([openPhone(alex), openPhone(sam)]);
    await openTab(alexPhone, 'Rules');
    await samPhone.pressButton('Approval limit, $50.00 → $80.00, Review');

    await samPhone.pressButton('Confirm');

    await expect(samPhone.getByText('You both agreed to this change.')).toBeVisible();
    await expect(alexPhone.getByText('$80.00')).toBeVisible();
  });

  test('the proposer cannot confirm the change', async ({ alex, openPhone }) => {
    const ruleChange = await alex.proposeRuleChange(LIMIT_OF_80);

    const phone = await openPhone(alex, { deepLink: buildRuleChangeLink(ruleChange) });

    await expect(getHeading(phone, 'You proposed a new approval limit')).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Confirm' })).toBeHidden();
  });

  test('a declined change leaves the limit as it was', async ({ alex, sam, openPhone }) => {
    const deepLink = buildRuleChangeLink(await alex.proposeRuleChange(LIMIT_OF_80));
    const [alexPhone, samPhone] = await Promise.all([
      openPhone(alex),
      openPhone(sam, { deepLink }),
    ]);

    await samPhone.pressButton('Decline');

    await expect(alexPhone.getByText('Sam declined your rule change.')).toBeVisible();
    await openTab(alexPhone, 'Rules');
    await expect(alexPhone.getByText('$50.00')).toBeVisible();
  });

  test('a newer proposal replaces the one that the partner has open', async ({
    alex,
    sam,
    openPhone,
  }) => {
    const deepLink = buildRuleChangeLink(await alex.proposeRuleChange(LIMIT_OF_80));
    const [alexPhone, samPhone] = await Promise.all([
      openPhone(alex),
      openPhone(sam, { deepLink }),
    ]);
    await fillNewLimit(alexPhone, '65');

    await alexPhone.pressButton('Propose to Sam');

    await expect(samPhone.getByText('A newer proposal replaced this one.')).toBeVisible();
    await expect(samPhone.getByRole('button', { name: 'Confirm' })).toBeHidden();
  });

  test('a withdrawn proposal leaves the partner’s Home', async ({ alex, sam, openPhone }) => {
    const deepLink = buildRuleChangeLink(await alex.proposeRuleChange(LIMIT_OF_80));
    const [alexPhone, samPhone] = await Promise.all([
      openPhone(alex, { deepLink }),
      openPhone(sam),
    ]);
    await expect(getHeading(samPhone, 'Rule changes')).toBeVisible();

    await alexPhone.pressButton('Withdraw proposal');

    await expect(alexPhone.getByText('This proposal was withdrawn.')).toBeVisible();
    await expect(getHeading(samPhone, 'Rule changes')).toBeHidden();
  });

  test('proposing the current limit gets an inline error', async ({ alex, openPhone }) => {
    const phone = await openPhone(alex);
    await fillNewLimit(phone, '50');

    await phone.pressButton('Propose to Sam');

    await expect(phone.getByRole('alert')).toHaveText('That’s already your rule.');
  });

  test('proposing offline says that it needs a connection and keeps the typed limit', async ({
    alex,
    openPhone,
  }) => {
    const phone = await openPhone(alex);
    await fillNewLimit(phone, '80');
    await phone.goOffline();

    await phone.pressButton('Propose to Sam');

    await expect(phone.getByRole('alert')).toHaveText('You’re offline. This needs a connection.');
    await expect(phone.getByLabel('New limit (USD)')).toHaveValue('80');
  });
});
