import { expect, test } from './support/fixtures';
import { buildUniqueEmail } from './support/identities';
import { openTab } from './support/navigationSteps';
import { createCouple, submitJoinForm } from './support/pairingSteps';
import { answerRequest, getRequestRow, sendRequest } from './support/requestSteps';
import { signInThroughUi } from './support/signInThroughUi';

test('two partners sign in, pair, ask, answer and find the agreement in History', async ({
  openPhone,
  server,
}) => {
  const [alexPhone, samPhone] = await Promise.all([openPhone(), openPhone()]);

  await test.step('both sign in with a mailed code', async () => {
    await signInThroughUi(alexPhone, server, buildUniqueEmail('Alex'));
    await signInThroughUi(samPhone, server, buildUniqueEmail('Sam'));
  });

  await test.step('Alex creates the couple and Sam joins', async () => {
    const code = await createCouple(alexPhone, 'Alex');
    await samPhone.pressButton('Join');
    await submitJoinForm(samPhone, code, 'Sam');
  });

  await test.step('Alex asks and Sam answers', async () => {
    await sendRequest(alexPhone, { title: 'Armchair' });
    await getRequestRow(samPhone, 'Armchair').click();
    await answerRequest(samPhone, 'Yes', 'Good find');
    await expect(alexPhone.getByText('You both agreed')).toBeVisible();
  });

  await test.step('both open History', async () => {
    await alexPhone.pressButton('Back');
    await openTab(alexPhone, 'History');
    await samPhone.pressButton('Back');
    await openTab(samPhone, 'History');
  });

  await expect(getRequestRow(alexPhone, 'Armchair')).toContainText('Approved');
  await expect(getRequestRow(samPhone, 'Armchair')).toContainText('Approved');
});
