import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoSize } from '@/domain/photo';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomOptions {
  pageSize: PhotoSize;
  /** The width of the photo divided by its height. */
  aspectRatio: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface Point {
  x: number;
  y: number;
}

/** Pinch, double tap and pan for a photo that is fitted and centered in its page. */
export function useZoomGesture({ pageSize, aspectRatio, isZoomed, onZoomChange }: ZoomOptions): {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
} {
  const { width, height } = pageSize;
  const photoWidth = Math.min(width, height * aspectRatio);
  const scale = useSharedValue(1);
  const offset = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  /** Keeps the edges of the photo from moving inside the page. */
  function clampOffset({ x, y }: Point, photoScale: number): Point {
    'worklet';
    const maxX = Math.max(0, (photoWidth * photoScale - width) / 2);
    const maxY = Math.max(0, ((photoWidth / aspectRatio) * photoScale - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the offset that keeps the part of the photo at `focalPoint` there at `nextScale`. */
  function getFocalOffset(focalPoint: Point, nextScale: number): Point {
    'worklet';
    const { x, y } = clampOffset(offset.get(), scale.get());
    const ratio = nextScale / scale.get();
    return {
      x: x * ratio + (focalPoint.x - width / 2) * (1 - ratio),
      y: y * ratio + (focalPoint.y - height / 2) * (1 - ratio),
    };
  }

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getFocalOffset({ x: focalX, y: focalY }, nextScale));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get(), scale.get());
      offset.set({ x: x + changeX, y: y + changeY });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        offset.set(getFocalOffset({ x, y }, DOUBLE_TAP_SCALE));
        scale.set(withTiming(DOUBLE_TAP_SCALE));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
