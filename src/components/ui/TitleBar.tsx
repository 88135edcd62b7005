import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '@/theme';

import { Text } from './Text';

interface TitleBarProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The large title at the top of a tab. */
export function TitleBar({ title, overline, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="small" color="textMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[2],
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: layout.touchTarget },
});
