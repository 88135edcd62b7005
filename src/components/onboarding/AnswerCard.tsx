import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag, Text, Touchable } from '@/components/ui';
import { TAGS_BY_QUESTION, type AnswersDraft, type OnboardingQuestion } from '@/domain/onboarding';
import { space } from '@/theme';

interface AnswerCardProps {
  question: OnboardingQuestion;
  answers: AnswersDraft;
  onEdit: () => void;
}

export function AnswerCard({ question, answers, onEdit }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`onboarding.questions.${question}.name`);
  const tags = TAGS_BY_QUESTION[question].filter((tag) => answers.tags.includes(tag));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="small" weight="medium" color="textMuted">
          {name}
        </Text>
        <Touchable
          aria-label={t('onboarding.editAnswer', { question: name })}
          hitSlop={space[3]}
          onPress={onEdit}
        >
          <Text variant="small" weight="semibold">
            {t('common.edit')}
          </Text>
        </Touchable>
      </View>
      <Text>{answers[question].trim()}</Text>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag} label={t(`onboarding.tags.${tag}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[2] },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space[1.5] },
});
