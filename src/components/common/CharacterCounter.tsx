import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { countCharacters } from '@/domain/text';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'destructive' : 'textMuted'}
      style={styles.counter}
    >
      {t('common.characterCount', { length, maxLength })}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { marginLeft: 'auto' },
});
