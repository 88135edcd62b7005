import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { space } from '@/theme';

interface StepHeadingProps {
  title: string;
  hint: string;
}

export function StepHeading({ title, hint }: StepHeadingProps): ReactElement {
  return (
    <Animated.View entering={FadeIn} style={styles.heading}>
      <Text role="heading" variant="display" weight="light">
        {title}
      </Text>
      <Text variant="small" color="textMuted">
        {hint}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space[2] },
});
