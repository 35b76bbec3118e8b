import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../ui';

const STEPS_A_WAVE = 10;

/** A ring that waves in and out. Several, each turned a little, weave the guilloche of a banknote. */
function wavyRing(radius: number, depth: number, waves: number): string {
  const steps = waves * STEPS_A_WAVE;
  const points = Array.from({ length: steps }, (_, step) => {
    const angle = (2 * Math.PI * step) / steps;
    const reach = radius + depth * Math.sin(waves * angle);
    return `${(reach * Math.cos(angle)).toFixed(1)} ${(reach * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const BANDS = [
  { radius: 84, depth: 15, waves: 18, strands: 5, opacity: 0.85, ink: 'earnings' },
  { radius: 134, depth: 27, waves: 20, strands: 7, opacity: 0.42, ink: 'secondary' },
  { radius: 184, depth: 14, waves: 36, strands: 4, opacity: 0.4, ink: 'earnings' },
  { radius: 240, depth: 33, waves: 28, strands: 6, opacity: 0.13, ink: 'secondary' },
] as const;

/** The naira sign on a coin, inside a banknote's rosette. */
export function Rosette({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-280 -280 560 560" aria-hidden>
      {BANDS.map(({ radius, depth, waves, strands, opacity, ink }) => {
        const ring = wavyRing(radius, depth, waves);
        return (
          <G key={radius} fill="none" stroke={colors[ink]} strokeOpacity={opacity} strokeWidth={0.8}>
            {Array.from({ length: strands }, (_, strand) => (
              <Path key={strand} d={ring} transform={`rotate(${(360 * strand) / waves / strands})`} />
            ))}
          </G>
        );
      })}
      <Circle r={60} fill={colors.earnings} />
      <G fill="none" stroke={colors.onAction} strokeLinecap="round" strokeLinejoin="round">
        <Circle r={52} strokeWidth={1.5} strokeDasharray="0.5 4.6" />
        <Path d="M-17 26V-26L17 26V-26" strokeWidth={8} />
        <Path d="M-29 -6.5H29M-29 6.5H29" strokeWidth={4.5} />
      </G>
    </Svg>
  );
}
