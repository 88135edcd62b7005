import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { createStyleHook, layout, space } from '@/theme';

import { PermaMark } from '../artwork/PermaMark';

const PROMPT_KEYS = ['purpose', 'patterns', 'habit'] as const;

interface ChatGreetingProps {
  disabled: boolean;
  onSelectPrompt: (text: string) => void;
}

export function ChatGreeting({ disabled, onSelectPrompt }: ChatGreetingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompts = PROMPT_KEYS.map((key) => t(`chat.prompts.${key}`));
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <PermaMark size={88} />
      <Text role="heading" variant="statement" align="center">
        {t('chat.greeting')}
      </Text>
      <View style={styles.prompts}>
        {prompts.map((prompt) => (
          <Touchable
            key={prompt}
            disabled={disabled}
            onPress={() => onSelectPrompt(prompt)}
            style={styles.prompt}
          >
            <Text
              variant="small"
              weight="medium"
              align="center"
              color={disabled ? 'textMuted' : 'text'}
            >
              {prompt}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[4],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[2],
  },
  prompts: { alignItems: 'center', alignSelf: 'stretch', gap: space[2] },
  prompt: {
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: space[4],
    paddingVertical: space[2],
    borderRadius: layout.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.separator,
    // The muted text marks the disabled state and stays readable.
    opacity: 1,
  },
}));
