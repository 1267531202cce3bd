import { render, screen } from '@testing-library/react-native';

import { setFontScale } from '../../test/setFontScale';
import '../libs/i18n/i18n';
import { RequestRow } from './RequestRow';

it.each([
  { fontScale: 1, lineCount: 1 },
  { fontScale: 2, lineCount: 2 },
])('gives the title $lineCount lines at text scale $fontScale', ({ fontScale, lineCount }) => {
  setFontScale(fontScale);

  render(
    <RequestRow
      title="Armchair"
      amountText="$249.00"
      dateText="Today"
      status="approved"
      categoryKey="home"
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByText('Armchair')).toHaveProp('numberOfLines', lineCount);
});
