import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CategoryTile } from '../../components/CategoryTile';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { usePickPhoto } from '../../libs/hooks/usePickPhoto';
import { useServices } from '../../libs/hooks/useServices';
import { useFileUri } from '../../libs/queries/photos';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, spacing } from '../../libs/theme/metrics';
import type { ImageSource } from '../../services/imagePicker.service';
import type { RequestFormControl } from './requestFormSchema';

const PHOTO_SOURCES = [
  { source: 'library', icon: 'image-outline', labelKey: 'add' },
  { source: 'camera', icon: 'camera-outline', labelKey: 'take' },
] as const;

type PickerFailure = 'denied' | 'unavailable' | 'failed';

export function PhotoField({ control }: { control: RequestFormControl }): ReactElement {
  const { t } = useTranslation('newRequest', { keyPrefix: 'photo' });
  const styles = useStyles();
  const { linking } = useServices();
  const showErrorToast = useErrorToast();
  const pickPhoto = usePickPhoto();
  const { field } = useController({ control, name: 'photoPath' });
  const photoUri = useFileUri(field.value);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function addPhoto(source: ImageSource): Promise<void> {
    setFailure(null);
    const result = await pickPhoto(source);
    if (result.status === 'picked') {
      field.onChange(result.photoPath);
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  }

  if (field.value !== null) {
    return (
      <View style={styles.preview}>
        <CategoryTile categoryKey={null} photoUri={photoUri} />
        <AppText style={styles.previewLabel}>{t('added')}</AppText>
        <IconButton
          icon="trash-outline"
          iconSize={20}
          color="textSecondary"
          aria-label={t('remove')}
          onPress={() => field.onChange(null)}
        />
      </View>
    );
  }
  return (
    <>
      <EqualColumns minColumnWidth={135}>
        {PHOTO_SOURCES.map(({ source, icon, labelKey }) => (
          <View key={source} style={styles.outline}>
            <Button
              isCompact
              variant="plain"
              icon={icon}
              label={t(labelKey)}
              onPress={() => addPhoto(source)}
            />
          </View>
        ))}
      </EqualColumns>
      <InlineError message={failure && t(failure)} />
      {failure === 'denied' && (
        <Button
          isCompact
          variant="soft"
          label={t('openSettings')}
          onPress={() => linking.openSystemSettings().catch(showErrorToast)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: {
    borderColor: colors.track,
    borderRadius: radii.field,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  preview: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
  previewLabel: { flex: 1 },
}));
