import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IconBadge, Section, Text, type IconName } from '@/components/ui';
import { PERMA_ELEMENTS, type PermaElement, type Purpose } from '@/domain/purpose';
import { permaColors, space } from '@/theme';

const FADE_IN_INTERVAL_MS = 120;

const ELEMENT_ICONS: Record<PermaElement, IconName> = {
  positiveEmotion: 'sunny-outline',
  engagement: 'flash-outline',
  relationships: 'heart-outline',
  meaning: 'compass-outline',
  accomplishment: 'trophy-outline',
};

export function PermaAnalysis({ analysis }: Pick<Purpose, 'analysis'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('purpose.analysisTitle')}>
      {PERMA_ELEMENTS.map((element, index) => (
        <Animated.View
          key={element}
          entering={FadeIn.delay((index + 1) * FADE_IN_INTERVAL_MS)}
          style={styles.row}
        >
          <IconBadge icon={ELEMENT_ICONS[element]} accentColor={permaColors[element]} />
          <View style={styles.texts}>
            <Text role="heading" weight="semibold">
              {t(`purpose.elements.${element}`)}
            </Text>
            <Text selectable variant="small" color="textMuted">
              {analysis[element]}
            </Text>
          </View>
        </Animated.View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingBottom: space[1] },
  texts: { flex: 1 },
});
