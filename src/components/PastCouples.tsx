import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatters } from '../libs/hooks/useDateFormatters';
import type { Me } from '../types/api.generated';
import { Icon } from './Icon';
import { NavigationRow } from './ListRow';
import { SectionHeader } from './SectionHeader';

interface PastCouplesProps {
  me: Me;
  onOpenHistory: (coupleId: string) => void;
}

export function PastCouples({ me, onOpenHistory }: PastCouplesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  if (me.pastCouples.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('pastCouples.title')} />
      {me.pastCouples.map(({ id, members, createdAt, dissolvedAt }) => (
        <NavigationRow
          key={id}
          leading={<Icon name="time-outline" size={22} />}
          label={t('pastCouples.label', {
            name: members.find(member => member.id !== me.user.id)?.displayName,
          })}
          description={t('pastCouples.period', {
            start: formatDate(createdAt),
            end: dissolvedAt && formatDate(dissolvedAt),
          })}
          onPress={() => onOpenHistory(id)}
        />
      ))}
    </View>
  );
}
