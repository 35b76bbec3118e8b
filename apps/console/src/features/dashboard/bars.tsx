import { Box, Text } from '@mantine/core';
import { formatCount } from '@naira/rules';
import { Fragment, type ReactNode } from 'react';
import { TextLink } from '../../ui/links.tsx';

export interface Bar {
  label: string;
  to?: string;
  count: number;
  hasMore?: boolean;
  note?: ReactNode;
}

/** So that one waiting item does not draw a full bar. */
const SMALLEST_SCALE = 5;

/** Counts as bars, with each figure written out. */
export function Bars({ bars, colour }: { bars: Bar[]; colour: string }): ReactNode {
  const scale = Math.max(SMALLEST_SCALE, ...bars.map(({ count }) => count));
  return (
    <div
      style={{
        display: 'grid',
        gridTemplateColumns: 'auto 1fr auto auto',
        gap: '4px 10px',
        alignItems: 'center',
        flex: 1,
      }}
    >
      {bars.map(({ label, to, count, hasMore, note }) => (
        <Fragment key={label}>
          <Text>{to ? <TextLink to={to}>{label}</TextLink> : label}</Text>
          <Box h={8} bdrs={4} bg="var(--neutral-tint)">
            <Box h={8} bdrs={4} bg={colour} w={`${(100 * count) / scale}%`} />
          </Box>
          <Text ta="right" c="dimmed">
            {note}
          </Text>
          <Text ta="right" className="digits" c={count ? undefined : 'dimmed'}>
            {formatCount(count)}
            {hasMore && '+'}
          </Text>
        </Fragment>
      ))}
    </div>
  );
}
