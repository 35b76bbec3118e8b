import { ActionIcon, CopyButton } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';

/** A reference that staff take to a provider or a customer. */
export function Copyable({ value }: { value: string }): ReactNode {
  return (
    <>
      {value}
      <CopyButton value={value}>
        {({ copied, copy }) => (
          <ActionIcon
            aria-label={copied ? 'Copied' : `Copy ${value}`}
            variant="subtle"
            c="dimmed"
            size={20}
            ml={4}
            style={{ verticalAlign: 'top' }}
            onClick={copy}
          >
            {copied ? <Check size={13} /> : <Copy size={13} />}
          </ActionIcon>
        )}
      </CopyButton>
    </>
  );
}
