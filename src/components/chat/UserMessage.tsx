import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyleHook, space } from '@/theme';

export function UserMessage({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text selectable aria-label={t('chat.youSaid', { text })} color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space[4],
    paddingVertical: 11,
    borderRadius: 22,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
}));
