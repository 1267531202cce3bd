import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useBottomPadding } from '../../components/KeyboardAvoider';
import { PullToRefresh } from '../../components/PullToRefresh';
import { usePhotoUri } from '../../libs/queries/photos';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../libs/theme/metrics';
import type { PurchaseRequest } from '../../types/api.generated';
import { RequestPicture } from './RequestPicture';

// The part of the window's height that the picture takes below the status bar.
const ART_HEIGHT_RATIO = 0.17;
const PHOTO_HEIGHT_RATIO = 0.27;

interface PictureLayoutProps extends PropsWithChildren {
  request: PurchaseRequest;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls `children` over the request's picture. A header fades in as the picture leaves. */
export function PictureLayout({ request, onRefresh, children }: PictureLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const photoUri = usePhotoUri(request, 'full');
  const heightRatio = request.hasPhoto || photoUri ? PHOTO_HEIGHT_RATIO : ART_HEIGHT_RATIO;
  const visibleHeight = Math.round(useWindowDimensions().height * heightRatio);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const fadeEnd = visibleHeight - sizes.header;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd / 2, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <>
      <View style={[styles.backButton, { marginTop: topInset }]}>
        <IconButton
          isFilled
          icon="chevron-back"
          aria-label={t('actions.back')}
          onPress={navigation.goBack}
        />
      </View>
      <Animated.ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={topInset} />}
      >
        <RequestPicture
          request={request}
          photoUri={photoUri}
          height={topInset + visibleHeight + radii.sheet}
        />
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </Animated.ScrollView>
      <Animated.View style={[styles.header, { height: topInset + sizes.header }, fadeStyle]} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.screen,
  },
  header: {
    backgroundColor: colors.background,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  backButton: {
    left: spacing.lg,
    position: 'absolute',
    top: (sizes.header - sizes.touchTarget) / 2,
    zIndex: 1,
  },
}));
