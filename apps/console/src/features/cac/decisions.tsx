import { FileInput, NativeSelect } from '@mantine/core';
import type { BodyOf, StaffCacFiling } from '@naira/contract';
import { CAC_KIND_WORDS, CAC_LIMITS, canMoveFiling, certificateFileName, formatNaira } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { api, formOf } from '../../api/client.ts';
import { useHasRole } from '../../api/session.ts';
import { Decision } from '../../ui/decision.tsx';
import { DownloadButton } from '../../ui/private-file.tsx';
import { useTextField } from '../../ui/text-field.tsx';

type Move = BodyOf<'POST /ops/v1/cac/filings/:id/decision'>['status'];

export function Decisions({ filing }: { filing: StaffCacFiling }): ReactNode {
  const params = { id: filing.id };
  const moveTo = (status: Move) => (note: string) =>
    api('POST /ops/v1/cac/filings/:id/decision', { params, body: { status, note } });
  if (!useHasRole('operations')) return null;
  return (
    <>
      {canMoveFiling(filing.status, 'rejected') && (
        <Decision
          label="Reject"
          title="Reject this filing"
          look="danger"
          explanation={`This refunds ${formatNaira(filing.refundKobo)} to ${filing.owner.name}, and cannot be undone. If a change would mend it, query it instead.`}
          reasonLabel="Reason, which the customer will read"
          done="Filing rejected"
          decide={moveTo('rejected')}
        />
      )}
      {canMoveFiling(filing.status, 'query') && (
        <Decision
          label="Query"
          title="Ask for a change"
          explanation="The customer edits the filing and resubmits it, free."
          reasonLabel="What to change, which the customer will read"
          done="Query sent"
          decide={moveTo('query')}
        />
      )}
      {canMoveFiling(filing.status, 'in_review') && (
        <Decision
          label="Start review"
          reasonLabel="What happens next, which the customer will read"
          done="Review started"
          decide={moveTo('in_review')}
        />
      )}
      {filing.certificateUrl && (
        <DownloadButton
          label="Certificate"
          fileName={(file) => certificateFileName(filing, file.type)}
          load={() => api('GET /ops/v1/cac/filings/:id/certificate', { params })}
        />
      )}
      {(filing.certificateUrl || canMoveFiling(filing.status, 'approved')) && (
        <Approval key={filing.status} filing={filing} />
      )}
    </>
  );
}

function Approval({ filing }: { filing: StaffCacFiling }): ReactNode {
  const { id, kind, proposedNames, registeredName } = filing;
  const [nameChoice, setNameChoice] = useState(registeredName === proposedNames[1] ? 2 : 1);
  const number = useTextField('Registration number', 'Enter the number on the certificate.', {
    initial: filing.registrationNumber ?? '',
    placeholder: `${CAC_KIND_WORDS[kind].numberPrefix} 1234567`,
  });
  const [file, setFile] = useState<File | null>(null);
  const [wasTried, setTried] = useState(false);
  const isCorrection = filing.status === 'approved';

  function approve(reason: string): Promise<unknown> {
    const query = { registrationNumber: number.text, nameChoice, reason };
    return api('POST /ops/v1/cac/filings/:id/approval', { params: { id }, query, form: formOf(file) });
  }

  return (
    <Decision
      label={isCorrection ? 'Correct' : 'Approve'}
      title={isCorrection ? 'Replace the certificate' : 'Approve this filing'}
      look={isCorrection ? 'plain' : 'main'}
      done="Certificate sent to the customer"
      validate={() => {
        setTried(true);
        return number.validate() && file !== null;
      }}
      decide={approve}
    >
      <NativeSelect
        label="Registered name"
        data={proposedNames.map((label, index) => ({ label, value: String(index + 1) }))}
        value={nameChoice}
        onChange={(event) => setNameChoice(Number(event.target.value))}
      />
      {number.field}
      <FileInput
        label="Certificate"
        description={`A PDF or an image, up to ${CAC_LIMITS.certificateMegabytes} MB.`}
        placeholder="Choose a file"
        accept="application/pdf,image/jpeg,image/png,image/webp"
        value={file}
        error={wasTried && !file && 'Choose the certificate.'}
        onChange={setFile}
      />
    </Decision>
  );
}
