import { Text } from '@mantine/core';
import { DAY_MS, HOUR_MS, type Kobo, MINUTE_MS, formatMoment, formatNaira } from '@naira/rules';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { serverNow } from '../api/client.ts';

/** `under_review` as `Under review`. */
export function inWords(code: string): string {
  return code.replace(/[_-]/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
}

/** With a direction it carries a sign, and money in is green. */
export function Money({ kobo, direction }: { kobo: Kobo; direction?: 'in' | 'out' }): ReactNode {
  return (
    <span className="digits" style={direction === 'in' ? { color: 'var(--good)' } : undefined}>
      {direction && { in: '+', out: '−' }[direction]}
      {formatNaira(kobo)}
    </span>
  );
}

/** In Lagos time. */
export function Moment({ at }: { at: string }): ReactNode {
  return (
    <time className="digits" dateTime={at}>
      {formatMoment(at)}
    </time>
  );
}

/** How long ago, by the server's clock: `12 min`, `3 h`, `4 d`. */
export function Age({ since }: { since: string }): ReactNode {
  const { data: now } = useQuery({
    queryKey: ['now'],
    queryFn: serverNow,
    initialData: serverNow,
    refetchInterval: MINUTE_MS / 2,
  });
  return (
    <time className="digits" dateTime={since} title={formatMoment(since)}>
      {shortDuration(now.getTime() - Date.parse(since))}
    </time>
  );
}

function shortDuration(ms: number): string {
  if (ms < MINUTE_MS) return 'just now';
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min`;
  return ms < 2 * DAY_MS ? `${Math.floor(ms / HOUR_MS)} h` : `${Math.floor(ms / DAY_MS)} d`;
}

/** A value with a quiet line beneath it. */
export function Noted({ note, children }: { note: ReactNode; children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        {note}
      </Text>
    </>
  );
}
