import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Touchable } from '../../components/Touchable';
import { useCurrencies } from '../../libs/queries/currencies';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, spacing } from '../../libs/theme/metrics';

interface CurrencyFieldProps {
  code: string;
  onPress: () => void;
}

export function CurrencyField({ code, onPress }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { data: currencies } = useCurrencies();
  const name = currencies?.find(currency => currency.code === code)?.name;
  const value = name === undefined ? code : t('currency.value', { name, code });
  // An older phone may report a currency that its region no longer uses.
  const isUnknown = currencies !== undefined && name === undefined;
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`${t('currency.title')}, ${value}`}
        onPress={onPress}
        style={styles.frame}
      >
        <View style={styles.text}>
          <AppText variant="footnote" color="textSecondary">
            {t('currency.title')}
          </AppText>
          <AppText>{value}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {isUnknown && <InlineError message={t('create.currencyUnknown')} />}
      <AppText variant="footnote" color="textSecondary">
        {t('create.currencyHint')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
}));
