import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text, Touchable } from '@/components/ui';
import { PERMA_ELEMENTS } from '@/domain/purpose';
import { permaColors, radii, space } from '@/theme';

/** Ordered so that consecutive prompts belong to different PERMA elements. */
const PROMPTS = (['first', 'second', 'third'] as const).flatMap((variant) =>
  PERMA_ELEMENTS.map((element) => ({ element, variant })),
);

interface WritingPromptProps {
  /** The prompt is hidden once its question has become the title. */
  entryTitle: string;
  onSelect: (question: string) => void;
}

export function WritingPrompt({ entryTitle, onSelect }: WritingPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const [promptIndex, setPromptIndex] = useState(() => dayjs().date());
  const prompt = PROMPTS[promptIndex % PROMPTS.length];
  if (!prompt) return null;
  const question = t(`journal.prompts.${prompt.element}.${prompt.variant}`);
  if (question === entryTitle) return null;

  return (
    <Card variant="filled" style={styles.card}>
      <Touchable
        aria-label={t('journal.prompts.use', { question })}
        onPress={() => onSelect(question)}
        style={styles.question}
      >
        <View style={styles.heading}>
          <View style={[styles.dot, { backgroundColor: permaColors[prompt.element] }]} />
          <Text variant="caption" color="textMuted" style={styles.title}>
            {t('journal.prompts.title')}
          </Text>
        </View>
        <Text weight="medium">{question}</Text>
      </Touchable>
      <IconButton
        icon="shuffle"
        variant="plain"
        label={t('journal.prompts.another')}
        onPress={() => setPromptIndex(promptIndex + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingVertical: space[3],
    paddingRight: space[2],
  },
  question: { flex: 1, gap: space[1] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space[1.5] },
  title: { flexShrink: 1 },
  dot: { width: space[2], height: space[2], borderRadius: radii.full },
});
