import type { PosImport } from '@naira/contract';
import { formatMoment, formatNaira } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { useFilter } from '../../ui/filters.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Noted, inWords } from '../../ui/values.tsx';
import { UploadPanel } from './upload-panel.tsx';

export function FilesPage(): ReactNode {
  const [kind, kindControl] = useFilter('kind', ['settlements', 'sales']);
  const pages = usePages('GET /ops/v1/pos/imports');
  return (
    <Page
      title="POS files"
      hint="Nothing is stored until you have seen the preview. Settlements are paid at the next 00:30."
    >
      <UploadPanel kind={kind} kindControl={kindControl} />
      <Panel title="Imported files">
        <PagedTable
          pages={pages}
          empty="No file has been imported"
          columns={[
            {
              title: 'File',
              cell: (file) => (
                <Noted note={`${inWords(file.kind)}, by ${file.uploadedBy}`}>{file.fileName}</Noted>
              ),
            },
            { title: 'Imported', moment: ({ createdAt }) => createdAt },
            { title: 'Rows', count: ({ totals }) => totals.count },
            { title: 'Net', money: ({ totals }) => totals.netKobo },
            {
              title: 'Deposit',
              align: 'right',
              cell: (file) =>
                file.depositKobo !== null && (
                  <Noted note={file.depositReference}>{formatNaira(file.depositKobo)}</Noted>
                ),
            },
            { title: 'Status', cell: (file) => <Standing file={file} /> },
            { title: 'Action', align: 'right', cell: (file) => <VoidFile file={file} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}

function Standing({ file }: { file: PosImport }): ReactNode {
  const isPayable = file.status === 'accepted' && file.kind === 'settlements';
  const payment = file.unpaidCount > 0 ? 'pending' : 'paid';
  return (
    <Noted
      note={
        file.voidReason ??
        (file.nextDueAt && `${file.unpaidCount} to pay from ${formatMoment(file.nextDueAt)}`)
      }
    >
      <StatusBadge status={isPayable ? payment : file.status} />
    </Noted>
  );
}

function VoidFile({ file: { id, kind, status, unpaidCount, fileName } }: { file: PosImport }): ReactNode {
  if (status === 'voided' || status === 'storing' || (kind === 'settlements' && unpaidCount === 0))
    return null;
  return (
    <Decision
      label="Void"
      title={`Void ${fileName}`}
      look="danger"
      size="compact-sm"
      done="File voided"
      explanation={
        kind === 'sales'
          ? 'The sales that it added are removed.'
          : `Its unpaid rows (${unpaidCount}) are removed. Any that are paid stay paid.`
      }
      decide={(reason) => api('POST /ops/v1/pos/imports/:id/void', { params: { id }, body: { reason } })}
    />
  );
}
