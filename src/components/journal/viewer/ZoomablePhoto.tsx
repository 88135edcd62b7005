import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconBadge, StateMessage } from '@/components/ui';
import { useZoomGesture, type ZoomOptions } from '@/hooks/journal/useZoomGesture';
import { usePhotoUri } from '@/hooks/sync/usePhotoUri';
import { artworkColors } from '@/theme';

interface ZoomablePhotoProps extends Omit<ZoomOptions, 'aspectRatio'> {
  photoId: string;
  label: string;
}

export function ZoomablePhoto({
  photoId,
  label,
  ...zoomOptions
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, isPending } = usePhotoUri(photoId);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, zoomStyle } = useZoomGesture({ ...zoomOptions, aspectRatio });
  const { width, height } = zoomOptions.pageSize;
  const pageStyle = [styles.page, { width, height }];

  if (!uri) {
    return (
      <View style={pageStyle}>
        {isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={artworkColors.white} />
        ) : (
          <StateMessage
            illustration={<IconBadge icon="cloud-offline-outline" size={72} />}
            title={t('journal.photos.unavailableTitle')}
            message={t('journal.photos.unavailableMessage')}
          />
        )}
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={pageStyle}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden' },
});
