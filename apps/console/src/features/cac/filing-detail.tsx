import { Button, Group, Stack, Text } from '@mantine/core';
import type { StaffCacFiling } from '@naira/contract';
import { CAC_KIND_WORDS, type CacStatus, businessNameWarnings, cacFilingName } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { useHasRole } from '../../api/session.ts';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink, PaymentLink } from '../../ui/links.tsx';
import { Panel } from '../../ui/page.tsx';
import { PrivateImage } from '../../ui/private-file.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { Timeline } from '../../ui/timeline.tsx';
import { Money, inWords } from '../../ui/values.tsx';
import { Decisions } from './decisions.tsx';

const STEP_TONES: Partial<Record<CacStatus, Tone>> = { query: 'waiting', rejected: 'bad' };

export function FilingDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead('GET /ops/v1/cac/filings/:id', { params: { id } })}>
      {(filing) => (
        <>
          <Particulars filing={filing} />
          <People filing={filing} />
          <Panel title="Timeline">
            <Timeline
              events={filing.timeline.map(({ status, at, note }, index) => ({
                title: status === 'submitted' && index > 0 ? 'Resubmitted' : inWords(status),
                tone: STEP_TONES[status],
                at,
                note,
              }))}
            />
          </Panel>
        </>
      )}
    </Loaded>
  );
}

function Particulars({ filing }: { filing: StaffCacFiling }): ReactNode {
  const [firstChoice, secondChoice] = filing.proposedNames.map((name) => (
    <>
      {name}
      <Text c="var(--waiting)" size="xs">
        {businessNameWarnings(name, filing.kind).join(' ')}
      </Text>
    </>
  ));
  return (
    <Panel
      title={cacFilingName(filing)}
      status={<StatusBadge status={filing.status} />}
      actions={<Decisions filing={filing} />}
    >
      <Facts
        of={{
          Customer: <CustomerLink {...filing.owner} />,
          Type: CAC_KIND_WORDS[filing.kind].label,
          'Registered as': filing.registrationNumber,
          'First choice': firstChoice,
          'Second choice': secondChoice,
          Nature: filing.natureOfBusiness,
          Address: filing.address,
          'Fee paid': (
            <PaymentLink id={filing.feeTransactionId}>
              <Money kobo={filing.feeKobo} />
            </PaymentLink>
          ),
          Refunded: filing.status === 'rejected' && (
            <PaymentLink id={filing.refundTransactionId}>
              <Money kobo={filing.refundKobo} />
            </PaymentLink>
          ),
        }}
      />
    </Panel>
  );
}

function People({ filing: { id, kind, persons } }: { filing: StaffCacFiling }): ReactNode {
  const [isShown, setShown] = useState(false);
  const mayLook = useHasRole('operations');
  const image = (fileId: string, alt: string): ReactNode => (
    <PrivateImage
      id={fileId}
      alt={alt}
      height={160}
      load={() => api('GET /ops/v1/cac/filings/:id/documents/:fileId', { params: { id, fileId } })}
    />
  );
  const showButton = (
    <Button size="xs" variant="default" onClick={() => setShown(true)}>
      View documents
    </Button>
  );
  return (
    <Panel
      title={`${CAC_KIND_WORDS[kind].person}s`}
      hint="Each look at an ID or signature is logged."
      actions={mayLook && !isShown && showButton}
    >
      {persons.map(({ name, idPhotoId, signatureId }) => (
        <Stack key={idPhotoId} gap="xs">
          <Text fw={600}>{name}</Text>
          {isShown && (
            <Group align="flex-start">
              {image(idPhotoId, `ID of ${name}`)}
              {image(signatureId, `Signature of ${name}`)}
            </Group>
          )}
        </Stack>
      ))}
    </Panel>
  );
}
