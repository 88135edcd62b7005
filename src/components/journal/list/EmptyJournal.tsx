import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, StateMessage, TitleBar } from '@/components/ui';

import { DraftCards } from './DraftCards';

export function EmptyJournal({ onCreateEntry }: { onCreateEntry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TitleBar title={t('tabs.Journal')} />
      <DraftCards />
      <StateMessage
        illustration={
          <View style={styles.glyphs}>
            <View style={styles.leftGlyph}>
              <MoodGlyph mood="calm" size={70} />
            </View>
            <MoodGlyph mood="joyful" size={104} />
            <View style={styles.rightGlyph}>
              <MoodGlyph mood="grateful" size={66} />
            </View>
          </View>
        }
        title={t('journal.list.emptyTitle')}
        message={t('journal.list.emptyMessage')}
      >
        <Button label={t('journal.list.emptyAction')} onPress={onCreateEntry} />
      </StateMessage>
    </>
  );
}

const styles = StyleSheet.create({
  glyphs: { flexDirection: 'row', alignItems: 'flex-end' },
  leftGlyph: { transform: [{ rotate: '-10deg' }] },
  rightGlyph: { transform: [{ rotate: '10deg' }] },
});
