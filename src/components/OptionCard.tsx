import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../libs/theme/colors';
import type { IconName } from '../libs/theme/icons';
import { sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
}

/** A card that explains a next step and opens it. */
export function OptionCard({
  icon,
  tone,
  title,
  description,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Card>
      <Touchable
        aria-label={title}
        accessibilityHint={description}
        onPress={() => onPress()}
        style={styles.row}
      >
        <IconBadge icon={icon} tone={tone} size={sizes.touchTarget} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
