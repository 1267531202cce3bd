import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          aria-label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
