import { SECOND_MS, formatDay, formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { saveFile } from '../../ui/private-file.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { TransactionPanel } from '../../ui/transaction-panel.tsx';
import { Moment } from '../../ui/values.tsx';

export function DeletionDetail({ id }: { id: string }): ReactNode {
  const query = useRead(
    'GET /ops/v1/deletions/:id',
    { params: { id } },
    { pollMs: (answer) => (answer?.blockers.length ? 10 * SECOND_MS : false) },
  );
  return (
    <Loaded query={query}>
      {({ userId, customerName, phone, status, payoutId, requestedAt, decidedAt, sealedUntil, blockers }) => (
        <>
          <Panel
            title="Request for deletion"
            status={<StatusBadge status={status} />}
            actions={
              status === 'waiting' ? (
                <Decisions id={id} isBlocked={blockers.length > 0} />
              ) : (
                sealedUntil && <OpenSealedRecord id={id} />
              )
            }
          >
            <Facts
              of={{
                Customer: <CustomerLink id={userId} name={customerName} />,
                Phone: formatPhone(phone),
                Requested: <Moment at={requestedAt} />,
                Decided: decidedAt && <Moment at={decidedAt} />,
                'Sealed until': sealedUntil && formatDay(sealedUntil),
              }}
            />
            {blockers.map(({ message }, index) => (
              <Notice key={index}>{message}</Notice>
            ))}
            {status === 'waiting' && blockers.length === 0 && (
              <Notice tone="good">The account is frozen, and no money is held or owed.</Notice>
            )}
          </Panel>
          {payoutId && status !== 'completed' && <TransactionPanel id={payoutId} />}
        </>
      )}
    </Loaded>
  );
}

function Decisions({ id, isBlocked }: { id: string; isBlocked: boolean }): ReactNode {
  const decide = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/deletions/:id/decision', { params: { id }, body: { approve, note } });
  return (
    <>
      <Decision
        label="Delete account"
        look="danger"
        role="operations"
        disabled={isBlocked}
        explanation="This erases the profile, chat, photos and messages for good, and seals the identity record for five years. The log keeps your reason, so leave the customer's name out of it."
        done="Account deleted"
        decide={decide(true)}
      />
      <Decision
        label="Withdraw request"
        role="operations"
        explanation="This unfreezes the account."
        reasonLabel="Reason, which the customer will read"
        done="Request withdrawn"
        decide={decide(false)}
      />
    </>
  );
}

function OpenSealedRecord({ id }: { id: string }): ReactNode {
  return (
    <Decision
      label="Open sealed record"
      role="admin"
      explanation="Only for a regulator, a court, or money that is owed to this person. The file holds their identity and photos."
      done="Sealed record saved"
      decide={async (note) =>
        saveFile(
          await api('POST /ops/v1/deletions/:id/sealed-record', { params: { id }, body: { note } }),
          `sealed-record-${id}.json`,
        )
      }
    />
  );
}
