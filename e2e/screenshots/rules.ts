import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { buildLongText, SAMPLE_AGREEMENT, setLongestName } from '../support/sceneData';

test('proposing changes', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.getByRole('tab', { name: 'Rules' }).click();
  await captureScreen(phone, 'new-couple', 'You ask each other about everything');
  await phone.pressButton('Change the approval limit');
  await phone.fillField('New limit (USD)', '50');
  await captureScreen(phone, 'change-limit', 'Propose to Sam');
  await phone.pressButton('Propose to Sam');
  await phone.pressButton(/^You proposed/);
  await captureScreen(phone, 'change-as-proposer', 'Withdraw proposal');
  await phone.pressButton('Withdraw proposal');
  await captureScreen(phone, 'change-withdrawn', 'This proposal was withdrawn.');
  await phone.pressButton('Done');
  await phone.pressButton('Add an agreement');
  await captureScreen(phone, 'add-agreement', 'New agreement');
  await phone.pressButton('Close');
  await phone.pressButton('Archive a category');
  await captureScreen(phone, 'archive-category', 'Propose to Sam');
  await phone.pressButton('Close');
  await phone.pressButton('Add category');
  await phone.fillField('Category name', 'travel');
  await phone.pressButton('Propose to Sam');
  await captureScreen(phone, 'add-category-duplicate', /^You already have a category/);
});

test('reviewing a change', async ({ alex, sam, couple, openPhone }) => {
  await couple.setApprovalLimit(5000);
  await couple.setAlwaysAsk('Electronics');
  await couple.addAgreement(SAMPLE_AGREEMENT);
  const categoryId = await alex.getCategoryId('Home');
  await alex.proposeRuleChange({ kind: 'always_ask', payload: { categoryId, alwaysAsk: true } });
  await sam.proposeRuleChange({ kind: 'limit', payload: { approvalLimitMinor: 8000 } });
  const phone = await openPhone(alex);
  await phone.getByRole('tab', { name: 'Rules' }).click();
  await captureScreen(phone, 'rules', 'Sam proposes $80.00');
  await phone.pressButton(/^Remove agreement/);
  await captureScreen(phone, 'remove-agreement', 'Remove this agreement?');
  await phone.pressButton('Close');
  await phone.pressButton(/^Sam proposes/);
  await captureScreen(phone, 'change', 'Confirm');
  await phone.pressButton('Confirm');
  await captureScreen(phone, 'change-confirmed', 'You both agreed to this change.');
  await phone.pressButton('Done');
  await phone.goOffline();
  await captureScreen(phone, 'offline', /needs a connection/);
  await phone.pressButton(/^Home: Always ask/);
  await captureScreen(phone, 'change-category-offline', 'Follows the limit');
});

test('the longest text', async ({ alex, sam, couple, openPhone }) => {
  await setLongestName(sam);
  await couple.setApprovalLimit(99_999_999);
  await alex.proposeRuleChange({ kind: 'limit', payload: { approvalLimitMinor: 99_999_998 } });
  await sam.proposeRuleChange({ kind: 'agreement_add', payload: { text: buildLongText(300) } });
  await alex.proposeRuleChange({ kind: 'category_add', payload: { name: 'W'.repeat(30) } });
  const phone = await openPhone(alex);
  await captureScreen(phone, 'longest-home', 'Rule changes');
  await phone.getByRole('tab', { name: 'Rules' }).click();
  await captureScreen(phone, 'longest', 'Our agreements');
  await phone.getByText('Archive a category').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'longest-category', 'Archive a category');
  await phone.pressButton(/New · Review$/);
  await captureScreen(phone, 'longest-change', 'Confirm');
});
