import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone, useColors, useTone } from './theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  tone = 'success',
}: {
  share: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const percent = Math.floor(100 * Math.min(1, Math.max(0, share || 0)));
  const track = { backgroundColor: useColors().line };
  const fill = { backgroundColor: useTone(tone).ink };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, track]}
    >
      <View style={[styles.bar, fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
