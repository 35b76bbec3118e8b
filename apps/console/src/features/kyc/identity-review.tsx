import type { Case } from '@naira/contract';
import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Columns, Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Selfie } from './selfie.tsx';

export function IdentityReview({ item: { subject: id, approvalId } }: { item: Case }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/identity-reviews/:id', { params: { id } })}>
      {(review) => (
        <>
          <Panel
            title="Is this the account's owner?"
            actions={review.isWaiting && !approvalId && <Decisions id={id} />}
          >
            <Facts
              of={{
                'Phone on the account': formatPhone(review.phone),
                'New phone': review.newPhone && formatPhone(review.newPhone),
                'BVN or NIN': <NumberMatch matches={review.idNumberMatches} />,
              }}
            />
          </Panel>
          <Columns>
            <Selfie id={review.selfieId} title="Selfie sent now" />
            <Selfie id={review.verifiedSelfieId} title="Selfie at verification" />
          </Columns>
        </>
      )}
    </Loaded>
  );
}

function NumberMatch({ matches }: { matches: boolean | null }): ReactNode {
  if (matches === null) return <StatusBadge status="not compared" />;
  return matches ? (
    <StatusBadge status="matches" tone="good" />
  ) : (
    <StatusBadge status="does not match" tone="bad" />
  );
}

function Decisions({ id }: { id: string }): ReactNode {
  const decide = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/identity-reviews/:id/decision', { params: { id }, body: { approve, note } });
  return (
    <>
      <Decision
        label="Decline"
        title="Decline this recovery"
        look="danger"
        role="operations"
        explanation="The account stays as it is. The person who asked is told, without your reason."
        done="Declined"
        decide={decide(false)}
      />
      <Decision
        label="Restore access"
        look="main"
        role="operations"
        explanation="Once a colleague approves, this hands the account and its money to the person who asked. Its old password, PIN, passkeys and devices stop working."
        done="Access restored"
        decide={decide(true)}
      />
    </>
  );
}
