import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE, type Space, useColors } from './theme';

const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end', stretch: 'stretch' } as const;
const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'md',
  padding = 'none',
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...props
}: BoxProps): ReactNode {
  const box = {
    gap: SPACE[gap],
    padding: SPACE[padding],
    alignItems: ALIGNMENTS[align],
    justifyContent: JUSTIFICATIONS[justify],
  };
  return <View style={[box, grow && { flex: 1 }, style]} {...props} />;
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

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
