import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';

/** In points from the end of the content. */
const END_TOLERANCE = 32;
const FAR_FROM_END_DISTANCE = 160;

interface AutoScroll {
  isFarFromEnd: boolean;
  /** Scrolls to the end, and keeps following it. */
  resumeAutoScroll: () => void;
  scrollHandlers: Pick<
    ScrollViewProps,
    'onContentSizeChange' | 'onLayout' | 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
}

function getDistanceFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return contentSize.height - layoutMeasurement.height - contentOffset.y;
}

/**
 * Keeps the end of a list in view while a reply grows or the keyboard opens, until the person
 * scrolls up. FlashList's own autoscroll goes by distance alone, so it pulls against a short drag.
 */
export function useAutoScroll<Item>(listRef: RefObject<FlashListRef<Item> | null>): AutoScroll {
  const isFollowingRef = useRef(true);
  const previousOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const resumeAutoScroll = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [listRef]);

  function followEnd(): void {
    if (isFollowingRef.current) resumeAutoScroll();
  }

  return {
    isFarFromEnd,
    resumeAutoScroll,
    scrollHandlers: {
      onContentSizeChange: followEnd,
      onLayout: followEnd,
      onScrollBeginDrag: () => {
        isFollowingRef.current = false;
      },
      onScrollEndDrag: ({ nativeEvent }) => {
        isFollowingRef.current = getDistanceFromEnd(nativeEvent) <= END_TOLERANCE;
      },
      // Covers momentum, a trackpad and a screen reader, which scroll without a drag.
      onScroll: ({ nativeEvent }) => {
        const distance = getDistanceFromEnd(nativeEvent);
        const offsetChange = nativeEvent.contentOffset.y - previousOffsetRef.current;
        previousOffsetRef.current = nativeEvent.contentOffset.y;
        if (offsetChange > 0 && distance <= END_TOLERANCE) isFollowingRef.current = true;
        if (offsetChange < 0 && distance > END_TOLERANCE) isFollowingRef.current = false;
        setIsFarFromEnd(!isFollowingRef.current && distance > FAR_FROM_END_DISTANCE);
      },
    },
  };
}
