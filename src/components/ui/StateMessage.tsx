import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './Text';

interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The buttons below the message. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or waiting state, and scrolls if that does not fit. */
export function StateMessage({
  illustration,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      <View style={styles.group}>
        <Text role="heading" variant="statement" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={[styles.group, styles.actions]}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space[6],
    width: '100%',
    maxWidth: 420,
    padding: space[8],
    paddingBottom: space[12],
  },
  group: { gap: space[2], maxWidth: '100%' },
  actions: { minWidth: 200 },
});
