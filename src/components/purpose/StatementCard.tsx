import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Logo } from '@/components/artwork/Logo';
import { Text } from '@/components/ui';
import { artworkColors, space } from '@/theme';

import { PurposeSurface } from './PurposeSurface';

/** A longer statement is set smaller, so that the analysis still starts on the first screen. */
const LARGE_STATEMENT_MAX_LENGTH = 130;

interface StatementCardProps {
  statement: string;
  caption: string;
}

export function StatementCard({ statement, caption }: StatementCardProps): ReactElement {
  return (
    <PurposeSurface style={styles.card}>
      <Animated.View entering={FadeIn.duration(700)}>
        <Text
          selectable
          variant={statement.length > LARGE_STATEMENT_MAX_LENGTH ? 'lead' : 'statement'}
          weight="light"
        >
          {statement}
        </Text>
      </Animated.View>
      <View style={styles.footer}>
        <Text variant="caption" style={styles.caption}>
          {caption}
        </Text>
        <Logo size={26} color={artworkColors.white} />
      </View>
    </PurposeSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[6], padding: space[6] },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
  caption: { flex: 1 },
});
