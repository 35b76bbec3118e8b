import type { KycReview } from '@naira/contract';
import { formatDay, formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Moment } from '../../ui/values.tsx';
import { Selfie } from './selfie.tsx';

export function CheckDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/kyc/:id', { params: { id } })}>
      {(check) => (
        <>
          <Panel
            title="Identity check"
            status={<StatusBadge status={check.step} />}
            actions={check.step === 'in_review' && <Decisions check={check} />}
          >
            {check.note && <Notice>{check.note}</Notice>}
            <Facts
              of={{
                Customer: <CustomerLink id={check.userId} name={check.name} />,
                Phone: formatPhone(check.phone),
                [check.idType?.toUpperCase() ?? 'BVN or NIN']: `Ends in ${check.idLast4}`,
                'Date of birth': check.birthDate && formatDay(check.birthDate),
                Sent: <Moment at={check.createdAt} />,
              }}
            />
          </Panel>
          <Selfie id={check.selfieId} title="Selfie" />
        </>
      )}
    </Loaded>
  );
}

function Decisions({ check: { id, name } }: { check: KycReview }): ReactNode {
  const decide = (approve: boolean) => (note: string) =>
    api('POST /ops/v1/kyc/:id/decision', { params: { id }, body: { approve, note } });
  return (
    <>
      <Decision
        label="Reject"
        title="Reject this identity check"
        look="danger"
        role="operations"
        explanation={`${name} can try again.`}
        reasonLabel="Reason, which the customer will read"
        done="Rejected"
        decide={decide(false)}
      />
      <Decision
        label="Approve"
        title="Approve this identity check"
        look="main"
        role="operations"
        explanation={`${name} gets an account number and the higher limits.`}
        done="Approved"
        decide={decide(true)}
      />
    </>
  );
}
