import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const IMAGE_WIDTH_PIXELS = 1200;

/** Writes a mounted view to a temporary PNG and returns its location. */
export function captureView(view: RefObject<View | null>, aspectRatio: number): Promise<string> {
  // The output size is in points on iOS and in pixels on Android.
  const width = Platform.OS === 'ios' ? IMAGE_WIDTH_PIXELS / PixelRatio.get() : IMAGE_WIDTH_PIXELS;
  return captureRef(view, { format: 'png', width, height: Math.round(width / aspectRatio) });
}
