import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT } from './theme';

/** Dark on light in both themes, which is what scanners expect. */
export function QrCode({ text, label, size }: { text: string; label: string; size: number }): ReactNode {
  const { modules, path } = useMemo(() => {
    const code = encode(text, { border: 2 });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { modules: code.size, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={1.5} fill={LIGHT.card} />
        <Path d={path} fill={LIGHT.text} />
      </Svg>
    </View>
  );
}
