import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SEARCH_DELAY_MS = 250;

interface SearchFieldProps {
  label: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

/** Owns its text, so that a keystroke does not re-render the list that it filters. */
export function SearchField({ label, onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [value, setValue] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(text: string): void {
    setValue(text);
    scheduleSearch(text.trim());
  }

  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={changeText}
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
          onPress={() => changeText('')}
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
