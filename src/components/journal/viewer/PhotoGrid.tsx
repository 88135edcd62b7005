import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { radii, space } from '@/theme';

import { PhotoImage } from '../PhotoImage';

/** Up to three photos share a row. Of four or five, the first two get a row of their own. */
export function PhotoGrid({ photoIds }: { photoIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = photoIds.length;
  const rows = total > 3 ? [photoIds.slice(0, 2), photoIds.slice(2)] : [photoIds];

  function renderPhoto(photoId: string): ReactElement {
    const index = photoIds.indexOf(photoId);
    return (
      <Touchable
        key={photoId}
        aria-label={t('journal.photos.label', { number: index + 1, total })}
        onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex: index })}
        style={styles.cell}
      >
        <PhotoImage photoId={photoId} style={[styles.photo, total === 1 && styles.singlePhoto]} />
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderPhoto)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space[2] },
  row: { flexDirection: 'row', gap: space[2] },
  cell: { flex: 1 },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.panel },
  singlePhoto: { aspectRatio: 4 / 3 },
});
