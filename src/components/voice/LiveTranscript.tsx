import { memo, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { PersonaId } from '@/domain/persona';
import type { LiveTurn } from '@/services/voice/conversationState';
import { layout, space, useTheme } from '@/theme';

import { TranscriptLine } from './TranscriptLine';

const FADE_HEIGHT = space[6];
const END_TOLERANCE = space[10];
/** A longer turn would not fit below the orb in large type. */
const LARGE_TURN_MAX_LENGTH = 140;

interface LiveTranscriptProps {
  personaId: PersonaId;
  turns: LiveTurn[];
  /** Notices, shown after the last turn. */
  children: ReactNode;
}

/** Follows the newest turn, unless the person has scrolled back to read. */
export function LiveTranscript({ personaId, turns, children }: LiveTranscriptProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollStateRef = useRef({ offset: 0, isFollowing: true });

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const { offset, isFollowing } = scrollStateRef.current;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    scrollStateRef.current = {
      offset: contentOffset.y,
      isFollowing: distanceToEnd < END_TOLERANCE || (isFollowing && contentOffset.y >= offset),
    };
  }

  function followContent(): void {
    if (scrollStateRef.current.isFollowing) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onLayout={followContent}
        onContentSizeChange={followContent}
        contentContainerStyle={styles.content}
      >
        <View role="list" aria-label={t('voice.transcript')} style={styles.turns}>
          {turns.map((turn) => {
            const isLatest = turn === turns.at(-1);
            return (
              <TranscriptLine
                key={turn.index}
                personaId={personaId}
                turn={turn}
                color={isLatest ? 'text' : 'textMuted'}
                variant={isLatest && turn.text.length <= LARGE_TURN_MAX_LENGTH ? 'lead' : 'body'}
                isPartial={!turn.isFinal}
              />
            );
          })}
        </View>
        {children}
      </ScrollView>
      <TopFade />
    </View>
  );
}

const TopFade = memo(function TopFade(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space[3],
    paddingHorizontal: layout.screenMargin,
    paddingTop: FADE_HEIGHT,
    paddingBottom: space[3],
  },
  turns: { gap: space[4] },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
