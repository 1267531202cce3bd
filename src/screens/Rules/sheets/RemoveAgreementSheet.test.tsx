import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildAgreement } from '../../../../test/factories/rules';
import { renderScreen } from '../../../../test/renderScreen';
import { RemoveAgreementSheet } from './RemoveAgreementSheet';

beforeEach(startFakeClock);

const params = { agreement: buildAgreement({ text: 'No loans.' }) };

it('shows the agreement that would be removed', async () => {
  await renderScreen(RemoveAgreementSheet, { params });

  expect(screen.getByText('No loans.')).toBeOnTheScreen();
});

it('proposes to remove the agreement', async () => {
  const { api, user } = await renderScreen(RemoveAgreementSheet, { params });

  await user.press(screen.getByRole('button', { name: 'Propose to Sam' }));

  expect(api.getBodies('POST /rule-changes')).toEqual([
    { kind: 'agreement_remove', payload: { agreementId: 'agreement-1' } },
  ]);
});

it('says that a proposal needs a connection', async () => {
  const { device, user } = await renderScreen(RemoveAgreementSheet, { params });
  await device.setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Propose to Sam' }));

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});
