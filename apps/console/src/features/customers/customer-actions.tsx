import { Group, Radio } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/client.ts';
import { useAmountField } from '../../ui/amount-field.tsx';
import { Decision } from '../../ui/decision.tsx';
import { useTextField } from '../../ui/text-field.tsx';

export function Freeze({ customerId, isFrozen }: { customerId: string; isFrozen: boolean }): ReactNode {
  const params = { id: customerId };
  return isFrozen ? (
    <Decision
      key="unfreeze"
      label="Unfreeze"
      role="operations"
      explanation="The customer can pay again, and is told so."
      done="The freeze is lifted."
      decide={(reason) => api('POST /ops/v1/customers/:id/unfreeze', { params, body: { reason } })}
    />
  ) : (
    <Decision
      key="freeze"
      label="Freeze"
      look="danger"
      explanation="No payment can start, but money still comes in. The customer is told of the freeze, not of your reason."
      done="The account is frozen."
      decide={(reason) => api('POST /ops/v1/customers/:id/freeze', { params, body: { reason } })}
    />
  );
}

export function Adjust({ customerId }: { customerId: string }): ReactNode {
  const [direction, setDirection] = useState<'in' | 'out'>('in');
  const amount = useAmountField('Amount');
  const narration = useTextField('What the customer reads', 'Say what this is for.');

  return (
    <Decision
      label="Adjust balance"
      role="operations"
      explanation="A colleague must approve it. A balance never goes below zero."
      done="The balance is adjusted."
      validate={() => [amount.validate(), narration.validate()].every(Boolean)}
      decide={(reason) =>
        api('POST /ops/v1/customers/:id/adjustments', {
          params: { id: customerId },
          body: { direction, amountKobo: amount.amountKobo, narration: narration.text, reason },
        })
      }
    >
      <Radio.Group aria-label="Direction" value={direction} onChange={setDirection}>
        <Group>
          <Radio value="in" label="Credit the wallet" data-autofocus />
          <Radio value="out" label="Debit the wallet" />
        </Group>
      </Radio.Group>
      {amount.field}
      {narration.field}
    </Decision>
  );
}
