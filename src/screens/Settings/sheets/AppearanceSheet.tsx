import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, ChoiceTile } from '../../../components/ChoiceTile';
import { Sheet } from '../../../components/Sheet/Sheet';
import { appearances, useAppearance, type Appearance } from '../../../libs/hooks/useAppearance';
import { useErrorToast } from '../../../libs/hooks/useErrorToast';
import type { IconName } from '../../../libs/theme/icons';
import type { ScreenProps } from '../../../navigation/types';

const icons: Record<Appearance, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceSheet({ navigation }: ScreenProps<'Appearance'>): ReactElement {
  const { t } = useTranslation('settings');
  const showErrorToast = useErrorToast();
  const { appearance, setAppearance } = useAppearance();

  function selectAppearance(option: Appearance): void {
    setAppearance(option).catch(showErrorToast);
    navigation.goBack();
  }

  return (
    <Sheet title={t('appearance.label')} onClose={navigation.goBack}>
      <ChoiceGroup aria-label={t('appearance.label')} minColumnWidth={80}>
        {appearances.map(option => (
          <ChoiceTile
            key={option}
            icon={icons[option]}
            label={t(`appearance.${option}`)}
            isSelected={option === appearance}
            onPress={() => selectAppearance(option)}
          />
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}
