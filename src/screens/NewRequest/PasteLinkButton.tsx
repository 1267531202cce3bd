import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/LinkButton';
import { useServices } from '../../libs/hooks/useServices';
import { parseLink } from '../../libs/utils/link';

interface PasteLinkButtonProps {
  onPaste: (link: string) => void;
  onMissingLink: () => void;
}

export function PasteLinkButton({ onPaste, onMissingLink }: PasteLinkButtonProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { clipboard } = useServices();

  async function pasteLink(): Promise<void> {
    const link = parseLink(await clipboard.getText());
    if (link === null) {
      onMissingLink();
    } else {
      onPaste(link);
    }
  }

  return <LinkButton label={t('pasteLink')} onPress={() => pasteLink().catch(onMissingLink)} />;
}
