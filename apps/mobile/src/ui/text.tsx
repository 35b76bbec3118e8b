import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useColors } from './theme';

const VARIANTS = StyleSheet.create(TYPE);
const WIDTHS = StyleSheet.create({ fit: { flexShrink: 1 }, grow: { flex: 1 } });

export type Ink = 'text' | 'secondary' | 'action' | 'onAction' | 'pending' | 'danger' | 'earnings';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** A caption is `secondary` unless told otherwise. */
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color, align, grow, style, ...props }: TextProps): ReactNode {
  const ink = useColors()[color ?? (variant === 'caption' ? 'secondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[VARIANTS[variant], grow ? WIDTHS.grow : WIDTHS.fit, { color: ink, textAlign: align }, style]}
      {...props}
    />
  );
}
