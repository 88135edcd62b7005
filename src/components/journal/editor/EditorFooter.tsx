import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DraftStatusLabel } from '@/components/common/DraftStatusLabel';
import { Banner, IconButton, Text } from '@/components/ui';
import { ENTRY_MAX_PHOTO_COUNT } from '@/domain/entry';
import type { DraftPhotos } from '@/hooks/journal/useDraftPhotos';
import { usePlatform } from '@/hooks/useAppServices';
import type { DraftStatus } from '@/hooks/useDraft';
import { describeError } from '@/services/describeError';
import { space } from '@/theme';

import { PhotoThumbnails } from './PhotoThumbnails';

interface EditorFooterProps {
  photos: DraftPhotos;
  draftStatus: DraftStatus;
  writeError: Error | null;
}

/** While the keyboard is open only the toolbar remains, which leaves room for the text. */
export function EditorFooter({ photos, draftStatus, writeError }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const usage = { photoCount: photos.photoIds.length, maxCount: ENTRY_MAX_PHOTO_COUNT };

  return (
    <>
      {!isKeyboardVisible && (
        <>
          {writeError && (
            <Banner
              variant="error"
              icon="alert-circle-outline"
              title={t('journal.editor.saveFailedTitle')}
              message={t('journal.editor.saveFailedMessage', {
                reason: describeError(writeError, t),
              })}
            />
          )}
          <PhotoFailureBanner failure={photos.failure} />
          <PhotoThumbnails photos={photos} />
        </>
      )}
      <View style={styles.toolbar}>
        <IconButton
          icon="camera-outline"
          label={t('journal.photos.camera')}
          disabled={photos.isImporting}
          onPress={() => photos.addPhotos('camera')}
        />
        <IconButton
          icon="images-outline"
          label={t('journal.photos.library')}
          disabled={photos.isImporting}
          onPress={() => photos.addPhotos('library')}
        />
        <View style={styles.status}>
          <Text variant="caption" color="textMuted">
            {photos.isImporting ? t('journal.photos.preparing') : t('journal.photos.usage', usage)}
          </Text>
          <DraftStatusLabel status={draftStatus} />
        </View>
      </View>
    </>
  );
}

function PhotoFailureBanner({ failure }: Pick<DraftPhotos, 'failure'>): ReactElement | null {
  const { t } = useTranslation();
  const { openAppSettings } = usePlatform();
  if (!failure) return null;
  const settingsAction = { label: t('common.openSettings'), onPress: openAppSettings };
  return (
    <Banner
      icon="information-circle-outline"
      title={t(`journal.photos.failures.${failure}.title`, { maxCount: ENTRY_MAX_PHOTO_COUNT })}
      message={t(`journal.photos.failures.${failure}.message`)}
      action={failure === 'cameraDenied' ? settingsAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space[2],
  },
});
