import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, layout, space } from '@/theme';

interface ScrollBodyProps {
  children: ReactNode;
  /** Actions that stay at the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

/** The scrolling part of a screen. It keeps the caret above the keyboard and the footer. */
export function ScrollBody({ children, footer, contentStyle, ref }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + space[6]}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, isScrollable && styles.separatedFooter]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space[4],
    paddingHorizontal: layout.screenMargin,
    paddingTop: space[2],
    paddingBottom: space[6],
  },
  footer: {
    gap: space[2],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[3],
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  separatedFooter: { borderTopColor: colors.separator },
}));
