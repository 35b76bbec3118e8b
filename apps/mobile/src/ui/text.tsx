import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useEnlarged } from '../device/text-scale';
import { MOST_TEXT_SCALE, TYPE, useColors } from './theme';

const VARIANTS = StyleSheet.create(TYPE);
const WIDTHS = StyleSheet.create({ fit: { flexShrink: 1 }, grow: { flex: 1 } });

/** Type that is large already grows less, so that its words still fit on a line. */
const MOST_SCALES: Partial<Record<keyof typeof TYPE, number>> = { display: 1.2, title: 1.4, heading: 1.7 };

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
  const mostScale = props.maxFontSizeMultiplier ?? MOST_SCALES[variant] ?? MOST_TEXT_SCALE;
  const { fontSize, lineHeight } = { ...TYPE[variant], ...StyleSheet.flatten(style) };
  const size = useEnlarged({ fontSize, lineHeight }, props.allowFontScaling === false ? 1 : mostScale);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      style={[
        VARIANTS[variant],
        grow ? WIDTHS.grow : WIDTHS.fit,
        { color: ink, textAlign: align },
        style,
        size,
      ]}
      {...props}
    />
  );
}
