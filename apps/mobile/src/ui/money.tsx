import { type Kobo, formatNaira } from '@naira/rules';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../device/text-scale';
import { Text, type TextProps } from './text';
import { COLUMN_WIDTH, SPACE, TYPE } from './theme';

/** The width of one of Inter's digits, as a share of the font size. */
const DIGIT_WIDTH = 0.63;
const KOBO_SIZE = 0.56;
const SIGNS = { in: '+', out: '−' };

interface MoneyProps extends Omit<TextProps, 'children'> {
  amountKobo: Kobo;
  /** Adds a sign, and colours money in. */
  direction?: 'in' | 'out';
  isHidden?: boolean;
}

/** At `display` and `title` size the kobo are drawn small, and a long amount shrinks to stay on one line. */
export function Money({
  amountKobo,
  direction,
  isHidden,
  variant = 'strong',
  style,
  ...props
}: MoneyProps): ReactNode {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const text = (direction ? SIGNS[direction] : '') + formatNaira(amountKobo);
  const color = props.color ?? (direction === 'in' ? 'action' : 'text');
  const shared: TextProps = { ...props, variant, color };
  if (isHidden) {
    return (
      <Text {...shared} aria-label="Hidden amount" style={style}>
        ₦••••••
      </Text>
    );
  }
  if (variant !== 'display' && variant !== 'title') {
    return (
      <Text {...shared} style={[{ fontVariant: ['tabular-nums'], flexShrink: 0 }, style]}>
        {text}
      </Text>
    );
  }
  const roomPerDigit = (Math.min(width, COLUMN_WIDTH) - 4 * SPACE.lg) / (text.length - 3 * (1 - KOBO_SIZE));
  const fontSize = Math.min(TYPE[variant].fontSize * textScale, roomPerDigit / DIGIT_WIDTH);
  return (
    <Text
      {...shared}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.24, fontVariant: ['tabular-nums'] }, style]}
    >
      {text.slice(0, -3)}
      <Text
        variant="heading"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize: fontSize * KOBO_SIZE, lineHeight: undefined }}
      >
        {text.slice(-3)}
      </Text>
    </Text>
  );
}
