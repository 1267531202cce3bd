import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useAnswerCount } from '../libs/hooks/useAnswerCount';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, spacing } from '../libs/theme/metrics';
import type { TabParamList } from './types';

const tabs = [
  { name: 'Home', labelKey: 'tabs.home', icon: 'home' },
  { name: 'History', labelKey: 'tabs.history', icon: 'time' },
  { name: 'Rules', labelKey: 'tabs.rules', icon: 'reader' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const answerCount = useAnswerCount();

  function selectTab(name: keyof TabParamList): void {
    const route = state.routes.find(other => other.name === name);
    // `useScrollToTop` in the tab's screen listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          count={tab.name === 'Home' ? answerCount : 0}
          isSelected={index === state.index}
          onPress={() => selectTab(tab.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof tabs)[number];
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, count, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(tab.labelKey);
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('tabs.withCount', { label, count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={25} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="overline" color="onPrimary" allowFontScaling={false} isCentered>
            {count}
          </AppText>
        </View>
      )}
      <AppText variant="overline" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  badge: {
    backgroundColor: colors.pending,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: 21,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    position: 'absolute',
    top: 2,
  },
}));
