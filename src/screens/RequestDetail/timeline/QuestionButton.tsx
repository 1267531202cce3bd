import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../libs/theme/metrics';
import type { PurchaseRequest } from '../../../types/api.generated';
import { useQuestionTitle } from '../useQuestionTitle';

export function QuestionButton({ request }: { request: PurchaseRequest }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useQuestionTitle(request);
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('Question', { request })}
      style={styles.button}
    >
      <Icon name="chatbubble-outline" size={18} color="textSecondary" />
      <AppText variant="subhead" color="textSecondary">
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
}));
