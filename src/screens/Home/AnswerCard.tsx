import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryArt } from '../../components/CategoryArt';
import { EqualColumns } from '../../components/EqualColumns';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { useNow } from '../../libs/hooks/useNow';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { usePhotoUri } from '../../libs/queries/photos';
import { radii, sizes, spacing } from '../../libs/theme/metrics';
import { formatAmount } from '../../libs/utils/formatAmount';
import type { PurchaseRequest } from '../../types/api.generated';

const ART_HEIGHT = 112;
const PHOTO_HEIGHT = 168;

/** A request that the viewer can answer. */
export function AnswerCard({ request }: { request: PurchaseRequest }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const name = usePartnerName();
  const photoUri = usePhotoUri(request, 'full');
  const amount = formatAmount(request.amountMinor, useAmountFormat());
  const age = useDateFormatters().formatAge(request.createdAt, useNow());
  const byline = t('card.byline', { name, age });
  const { title, reason } = request;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, amount, byline].join(', ')}
        accessibilityHint={reason ?? undefined}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      >
        <CategoryArt
          categoryKey={request.categoryKey}
          photoUri={photoUri}
          height={request.hasPhoto ? PHOTO_HEIGHT : ART_HEIGHT}
        />
        <View style={styles.text}>
          <View style={styles.row}>
            <Avatar name={name} isViewer={false} size={22} />
            <AppText variant="footnote" color="textSecondary" style={styles.wideText}>
              {byline}
            </AppText>
          </View>
          <View style={styles.row}>
            <AppText variant="headline" numberOfLines={2} style={styles.wideText}>
              {title}
            </AppText>
            <AppText variant="heading">{amount}</AppText>
          </View>
          {reason !== null && (
            <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
              {reason}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <EqualColumns minColumnWidth={110}>
          <Button
            isCompact
            icon="checkmark"
            label={t('card.yes')}
            aria-label={t('card.yesLabel', { title })}
            onPress={() => navigation.navigate('Respond', { request, answer: 'approve' })}
          />
          <Button
            isCompact
            variant="outline"
            label={t('card.otherAnswer')}
            aria-label={t('card.otherAnswerLabel', { title })}
            onPress={() => navigation.navigate('Respond', { request })}
          />
        </EqualColumns>
      </View>
    </Card>
  );
}

/** The shape of an `AnswerCard`, for use inside `Skeleton`. */
export function AnswerCardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonBlock height={ART_HEIGHT} borderRadius={0} />
      <View style={styles.skeletonContent}>
        <SkeletonBlock height={14} width="35%" />
        <SkeletonBlock height={20} width="70%" />
        <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.pill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  text: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  wideText: { flexBasis: 110, flexGrow: 1, flexShrink: 1 },
  skeletonContent: { gap: spacing.lg, padding: spacing.lg },
  actions: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
