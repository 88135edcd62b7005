import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import type { DraftPhotos } from '@/hooks/journal/useDraftPhotos';
import { artworkColors, createStyleHook, layout, radii, space, useTheme } from '@/theme';

import { PhotoImage } from '../PhotoImage';

export function PhotoThumbnails({ photos }: { photos: DraftPhotos }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (photos.photoIds.length === 0 && !photos.isImporting) return null;

  return (
    <View style={styles.row}>
      {photos.photoIds.map((photoId, index) => (
        <View key={photoId} style={styles.thumbnail}>
          <PhotoImage photoId={photoId} style={StyleSheet.absoluteFill} />
          <Touchable
            aria-label={t('journal.photos.remove', { number: index + 1 })}
            onPress={() => photos.removePhoto(photoId)}
            style={styles.removeButton}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={14} style={styles.removeIcon} />
            </View>
          </Touchable>
        </View>
      ))}
      {photos.isImporting && (
        <View style={[styles.thumbnail, styles.placeholder]}>
          <ActivityIndicator aria-label={t('journal.photos.preparing')} color={colors.textMuted} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space[2], paddingBottom: space[1] },
  thumbnail: { flex: 1, maxWidth: 76, maxHeight: 76, aspectRatio: 1 },
  placeholder: {
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.backgroundSecondary,
  },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: layout.touchTarget,
    height: layout.touchTarget,
    padding: space[1],
  },
  removeBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: artworkColors.photoOverlay,
  },
  removeIcon: { color: artworkColors.white },
}));
