import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextScale } from '../device/text-scale';
import { SPACE, type Space, useColors } from './theme';

const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end', stretch: 'stretch' } as const;
const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

// Not inline: on the web an inline `padding` would beat a style sheet's `paddingTop`.
const PADDINGS = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, padding]) => [name, { padding }])),
);

interface BoxProps extends ViewProps {
  gap?: Space;
  /** Between the lines of a row that wraps, where it differs from `gap`. */
  lineGap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'md',
  lineGap = gap,
  padding,
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...props
}: BoxProps): ReactNode {
  const box = {
    columnGap: SPACE[gap],
    rowGap: SPACE[lineGap],
    alignItems: ALIGNMENTS[align],
    justifyContent: JUSTIFICATIONS[justify],
  };
  return <View style={[box, padding && PADDINGS[padding], grow && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. */
export function Row({ wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** Whether text is so large that what stands side by side should stand one under another. */
export function useIsLargeText(): boolean {
  return useTextScale() > 1.3;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
