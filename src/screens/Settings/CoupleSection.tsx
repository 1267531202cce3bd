import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow, NavigationRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useCouple } from '../../libs/hooks/useCouple';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useExportHistory } from '../../libs/queries/couples';

export function CoupleSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const { couple, partner } = useCouple();
  const exportHistory = useExportHistory();
  return (
    <View>
      <SectionHeader
        title={partner ? t('couple.title', { name: partner.displayName }) : t('couple.titleAlone')}
      />
      <ListRow
        leading={<Icon name="cash-outline" size={22} />}
        label={t('couple.currency')}
        value={couple.currencyName}
      />
      {partner && (
        <NavigationRow
          leading={<Icon name="download-outline" size={22} />}
          label={t('couple.export')}
          value={exportHistory.isPending ? t('couple.exporting') : undefined}
          isDisabled={exportHistory.isPending}
          onPress={() => exportHistory.mutate({ coupleId: couple.id }, { onError: showErrorToast })}
        />
      )}
      <NavigationRow
        leading={<Icon name="exit-outline" size={22} />}
        label={t('leave.label')}
        onPress={() => navigation.navigate('LeaveCouple')}
      />
    </View>
  );
}
