import { act, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { buildRules } from '../../../test/factories/rules';
import { renderScreen } from '../../../test/renderScreen';
import { useRules } from '../queries/rules';
import { useRefresh } from './useRefresh';

function LimitScreen() {
  const rules = useRules();
  const refresh = useRefresh(rules);
  return <Button title={`${rules.data?.approvalLimitMinor}`} onPress={refresh} />;
}

it('refetches when the screen regains focus', async () => {
  const { navigation, serverData } = await renderScreen(LimitScreen);
  await act(async () => navigation.navigate('Previous'));
  serverData.rules = buildRules({ approvalLimitMinor: 8000 });

  await act(async () => navigation.goBack());

  expect(screen.getByText('8000')).toBeOnTheScreen();
});

it('refetches when its handler is called', async () => {
  const { serverData, user } = await renderScreen(LimitScreen);
  serverData.rules = buildRules({ approvalLimitMinor: 8000 });

  await user.press(screen.getByRole('button'));

  expect(screen.getByText('8000')).toBeOnTheScreen();
});
