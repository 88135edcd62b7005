import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { usePhotoUri } from '@/hooks/sync/usePhotoUri';
import { createStyleHook, radii } from '@/theme';

interface PhotoImageProps {
  photoId: string;
  /** Sets the size of the frame. */
  style: StyleProp<ViewStyle>;
}

/** A photo cropped to a rounded frame, or a placeholder while its file is not on this device. */
export function PhotoImage({ photoId, style }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { data: uri, isPending } = usePhotoUri(photoId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        // No disk cache, which would keep a copy after the photo is deleted.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !isPending && <Icon name="cloud-offline-outline" color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.backgroundSecondary,
  },
}));
