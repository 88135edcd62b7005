import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, layout } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  /** A tab screen leaves the bottom safe area to the tab bar. */
  variant?: 'stack' | 'tab';
  /** On a tablet, a screen is a centered column unless it is full width. */
  isFullWidth?: boolean;
}

export function Screen({
  children,
  variant = 'stack',
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: layout.contentMaxWidth },
}));
