import type { ReactElement } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { createStyleHook, radii, space } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOut} style={styles.toast}>
      <Text role="alert" variant="small" weight="medium" color="onPrimary" align="center">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    paddingHorizontal: space[5],
    paddingVertical: space[3],
    borderRadius: radii.purposeCard,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
