import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';

export function ActionHint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" isCentered>
      {text}
    </AppText>
  );
}
