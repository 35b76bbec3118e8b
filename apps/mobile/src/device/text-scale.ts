import { type TextStyle, useWindowDimensions } from 'react-native';

/** How much larger than usual the customer has set their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export function useEnlarged(style: TextStyle, _mostScale: number): TextStyle {
  return style;
}
