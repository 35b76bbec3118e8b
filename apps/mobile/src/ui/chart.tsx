import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { Row, Stack } from './layout';
import { Text } from './text';
import { useColors } from './theme';

const MARGIN = 6;
const WIDEST_BAR = 28;
const MOST_LABELS = 7;

interface ChartProps {
  kind: 'bar' | 'line';
  /** What a screen reader says in place of the picture. */
  summary: string;
  points: readonly { label: string; value: number }[];
  /** The point drawn strongest. By default every bar is, and a line's last point. */
  highlightIndex?: number;
  height?: number;
}

/** A small chart from zero. With many points, only the first, middle and last are labelled. */
export function Chart({ kind, summary, points, highlightIndex, height = 120 }: ChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const top = Math.max(1, ...points.map((point) => point.value));
  const step = width / Math.max(1, points.length);
  const spots = points.map(({ value }, index) => ({
    x: (index + 0.5) * step,
    y: height - (Math.max(0, value) / top) * (height - MARGIN),
  }));
  const barWidth = Math.min(WIDEST_BAR, step * 0.64);
  const line = spots.map(({ x, y }) => `${x},${y}`).join(' L');
  const dot = spots.at(highlightIndex ?? -1);
  const labelsAll = points.length <= MOST_LABELS;
  const labelled = labelsAll ? points : [points[0], points[points.length >> 1], points.at(-1)];

  return (
    <Stack gap="xs" accessible role="img" aria-label={summary}>
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={height}>
          <Line x1={0} x2={width} y1={height} y2={height} stroke={colors.line} strokeWidth={2} />
          {kind === 'bar' &&
            spots.map(({ x, y }, index) => (
              <Rect
                key={index}
                x={x - barWidth / 2}
                y={y}
                width={barWidth}
                height={height - y}
                rx={Math.min(4, barWidth / 2)}
                fill={colors.action}
                opacity={(highlightIndex ?? index) === index ? 1 : 0.4}
              />
            ))}
          {kind === 'line' && dot && (
            <>
              <Path d={`M${step / 2},${height} L${line} V${height} Z`} fill={colors.actionTint} />
              <Path
                d={`M${line}`}
                fill="none"
                stroke={colors.action}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              <Circle cx={dot.x} cy={dot.y} r={4} fill={colors.action} />
            </>
          )}
        </Svg>
      </View>
      <Row gap="none" justify="between">
        {labelled.map((point, index) => (
          <Text key={index} variant="caption" align="center" grow={labelsAll} numberOfLines={1}>
            {point?.label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
