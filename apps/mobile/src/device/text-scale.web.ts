import { useSyncExternalStore } from 'react';
import { Dimensions, type TextStyle } from 'react-native';

const USUAL_FONT_PX = 16;
const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

let scale = measure();
Dimensions.addEventListener('change', () => (scale = measure()));

function watch(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Follows the browser's font size, which react-native-web does not. */
export function useTextScale(): number {
  return useSyncExternalStore(watch, () => scale);
}

export function useEnlarged(style: TextStyle, mostScale: number): TextStyle {
  const by = Math.min(useTextScale(), mostScale);
  const { fontSize, lineHeight } = style;
  return { ...style, fontSize: fontSize && fontSize * by, lineHeight: lineHeight && lineHeight * by };
}
