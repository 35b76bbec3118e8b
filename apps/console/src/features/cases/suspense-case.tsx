import { TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import type { Case } from '@naira/contract';
import { formatPhone } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Copyable } from '../../ui/copyable.tsx';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { Money } from '../../ui/values.tsx';
import { NextStep } from './next-step.tsx';

export function SuspenseCase({ item }: { item: Case }): ReactNode {
  const params = { id: item.id };
  return (
    <>
      <NextStep
        item={item}
        advice="Release it if you can show whom it was meant for. Otherwise send it back from the provider's dashboard, and record that here."
      >
        <Release caseId={item.id} />
        <Decision
          label="Record as returned"
          explanation="This sends nothing: it books a return that you have made through the provider. A colleague must approve."
          reasonLabel="The provider's reference for the return"
          done="Recorded."
          decide={(reason) => api('POST /ops/v1/cases/:id/return', { params, body: { reason } })}
        />
      </NextStep>
      <Panel title="The deposit">
        <Loaded query={useRead('GET /ops/v1/cases/:id/deposit', { params })}>
          {(deposit) => (
            <Facts
              of={{
                Amount: <Money kobo={deposit.amountKobo} />,
                'Sent to': deposit.accountNumber,
                Sender: deposit.senderName,
                "Sender's bank": deposit.senderBank,
                Narration: deposit.narration,
                "Provider's reference": <Copyable value={deposit.providerReference} />,
              }}
            />
          )}
        </Loaded>
      </Panel>
    </>
  );
}

function Release({ caseId }: { caseId: string }): ReactNode {
  const [typed, setTyped] = useState('');
  const [isChecked, setChecked] = useState(false);
  const [q] = useDebouncedValue(typed.trim(), 200);
  const found = useRead('GET /ops/v1/search', { query: { q } }, { enabled: q !== '' }).data?.customers;
  // An answer to earlier text must never name the payee.
  const payee = q === typed.trim() && found?.length === 1 ? found[0] : undefined;

  function validate(): boolean {
    setChecked(true);
    return payee !== undefined;
  }

  return (
    <Decision
      label="Release to a customer"
      look="main"
      explanation="It reaches their wallet as a bank credit. A colleague must approve."
      done="Released."
      validate={validate}
      decide={(reason) =>
        api('POST /ops/v1/cases/:id/release', {
          params: { id: caseId },
          body: { customerId: payee?.id ?? '', reason },
        })
      }
    >
      <TextInput
        data-autofocus
        label="Their account or phone number"
        autoComplete="off"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        error={isChecked && !payee && 'That does not name exactly one customer.'}
      />
      {payee && (
        <Facts of={{ Name: payee.name, Phone: formatPhone(payee.phone), Account: payee.accountNumber }} />
      )}
    </Decision>
  );
}
