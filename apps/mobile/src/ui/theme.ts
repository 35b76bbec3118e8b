import { createContext, useContext } from 'react';
import { Platform, type TextStyle, useColorScheme } from 'react-native';

export const LIGHT = {
  page: '#F5F6F3',
  card: '#FFFFFF',
  /** A quiet fill on a card. */
  inset: '#F0F2EE',
  line: '#E3E8E4',
  fieldLine: '#C5CEC8',
  text: '#10201A',
  secondary: '#5B6A63',
  action: '#0B6B48',
  onAction: '#FFFFFF',
  actionTint: '#E2F3EA',
  pending: '#7A4F00',
  pendingTint: '#FFF3D6',
  danger: '#B3261E',
  dangerTint: '#FDECEA',
  earnings: '#7A4F00',
  brand: '#0B3D2E',
  scrim: 'rgba(8, 16, 13, 0.55)',
};
export type Colors = typeof LIGHT;

const DARK: Colors = {
  page: '#0C1310',
  card: '#17211D',
  inset: '#212D28',
  line: '#27342E',
  fieldLine: '#42534B',
  text: '#ECF2EE',
  secondary: '#9FB0A7',
  action: '#5FD3A0',
  onAction: '#06261A',
  actionTint: '#16352A',
  pending: '#F4C96B',
  pendingTint: '#382C10',
  danger: '#FFA39B',
  dangerTint: '#3E1C19',
  earnings: '#F4B63F',
  brand: '#0F4232',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Inside a hero card the same tokens take these values, so any component can stand on one. */
export const ON_BRAND: Colors = {
  ...DARK,
  card: 'rgba(255, 255, 255, 0.1)',
  inset: 'rgba(255, 255, 255, 0.1)',
  line: 'rgba(255, 255, 255, 0.16)',
  text: '#FFFFFF',
  secondary: '#B9D8CA',
  action: '#FFFFFF',
  onAction: '#0B3D2E',
  actionTint: 'rgba(255, 255, 255, 0.14)',
};

/** Overrides the system's theme for a part of the screen. */
export const Palette = createContext<Colors | undefined>(undefined);

export function useColors(): Colors {
  const isDark = useColorScheme() === 'dark';
  return useContext(Palette) ?? (isDark ? DARK : LIGHT);
}

export type Tone = 'neutral' | 'success' | 'pending' | 'danger';

export function useTone(tone: Tone): { ink: string; tint: string } {
  const colors = useColors();
  return {
    neutral: { ink: colors.text, tint: colors.inset },
    success: { ink: colors.action, tint: colors.actionTint },
    pending: { ink: colors.pending, tint: colors.pendingTint },
    danger: { ink: colors.danger, tint: colors.dangerTint },
  }[tone];
}

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof SPACE;

export const RADIUS = { field: 12, card: 16, sheet: 24, round: 999 };
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const COLUMN_WIDTH = 480;
export const MOST_TEXT_SCALE = 2;

/** What a browser draws with until Inter arrives. */
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const FONTS = { regular: `Inter_400Regular${FALLBACK}`, semibold: `Inter_600SemiBold${FALLBACK}` };

export const TYPE = {
  display: { fontFamily: FONTS.semibold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
