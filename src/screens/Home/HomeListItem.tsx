import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { SectionHeader } from '../../components/SectionHeader';
import { fadeIn } from '../../libs/theme/animations';
import { spacing } from '../../libs/theme/metrics';
import { AnswerCard } from './AnswerCard';
import type { HomeItem } from './buildHomeItems';
import { RuleChangeRow } from './RuleChangeRow';
import { WaitingRow } from './WaitingRow';

export function HomeListItem({ item }: { item: HomeItem }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Animated.View entering={fadeIn} style={item.type === 'header' && styles.header}>
      {item.type === 'header' && (
        <SectionHeader title={t(`sections.${item.id}`)} count={item.count} />
      )}
      {item.type === 'answerCard' && <AnswerCard request={item.request} />}
      {item.type === 'waitingRow' && <WaitingRow request={item.request} />}
      {item.type === 'ruleChange' && <RuleChangeRow ruleChange={item.ruleChange} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
