import { TextInput } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age, inWords } from '../../ui/values.tsx';
import { TerminalDetail } from './terminal-detail.tsx';

const TYPING_PAUSE_MS = 250;

export function TerminalsPage(): ReactNode {
  const [status, filter] = useFilter('status', ['pending_link', 'active', 'unlinked']);
  const [code, setCode] = useDebouncedState('', TYPING_PAUSE_MS);
  const pages = usePages('GET /ops/v1/pos/terminals', { query: code ? { code } : { status } });
  return (
    <QueuePage
      title="POS terminals"
      hint="Anyone can read a serial number. Confirm the owner against the acquirer's records."
      filters={
        <>
          <TextInput
            size="xs"
            aria-label="Terminal ID or serial number"
            placeholder="Terminal ID or serial"
            onChange={(event) => setCode(event.target.value.trim())}
          />
          {!code && filter}
        </>
      }

      path="/terminals"
      pages={pages}
      empty={!code && status === 'pending_link' ? 'No terminal is waiting' : 'No terminals here'}
      row={(terminal) => ({
        title: terminal.customer.name,
        aside: <Age since={terminal.createdAt} />,
        text: `${terminal.terminalId} · ${code ? inWords(terminal.status) : terminal.label}`,
      })}
      detail={(id) => <TerminalDetail id={id} />}
    />
  );
}
