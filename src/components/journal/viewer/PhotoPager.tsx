import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Touchable } from '@/components/ui';
import type { PhotoSize } from '@/domain/photo';
import { createStyleHook, layout, radii, space } from '@/theme';

import { PhotoImage } from '../PhotoImage';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  photoIds: string[];
  initialIndex: number;
}

/** Shows one photo at a time. The thumbnails are the alternative to swiping. */
export function PhotoPager({ photoIds, initialIndex }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState<PhotoSize>({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function getPhotoLabel(index: number): string {
    return t('journal.photos.label', { number: index + 1, total: photoIds.length });
  }

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    setZoomedIndex(null);
    scrollRef.current?.scrollTo({ x: index * pageSize.width, animated: false });
  }

  return (
    <>
      <NavigationBar leading="close" title={getPhotoLabel(currentIndex)} />
      <View style={styles.pages} onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
        {pageSize.width > 0 && (
          <ScrollView
            // After a rotation, the previous scroll offset would select another photo.
            key={pageSize.width}
            ref={scrollRef}
            horizontal
            pagingEnabled
            bounces={false}
            scrollEnabled={zoomedIndex !== currentIndex}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onContentSizeChange={() => showPhoto(currentIndex)}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
            }
          >
            {photoIds.map((photoId, index) => (
              <ZoomablePhoto
                key={photoId}
                photoId={photoId}
                label={getPhotoLabel(index)}
                pageSize={pageSize}
                isZoomed={index === zoomedIndex}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      {photoIds.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {photoIds.map((photoId, index) => (
            <Touchable
              key={photoId}
              role="tab"
              aria-label={getPhotoLabel(index)}
              aria-selected={index === currentIndex}
              onPress={() => showPhoto(index)}
              style={[styles.thumbnailFrame, index === currentIndex && styles.selectedFrame]}
            >
              <PhotoImage photoId={photoId} style={styles.thumbnail} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  pages: { flex: 1 },
  thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: space[1], padding: space[4] },
  thumbnailFrame: {
    padding: space[0.5],
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.panel,
  },
  selectedFrame: { borderColor: colors.primary },
  thumbnail: { width: layout.touchTarget, height: layout.touchTarget },
}));
