import { Button, FileButton, Group, Text, TextInput } from '@mantine/core';
import type { PosImport, QueryOf } from '@naira/contract';
import { POS_FILE_LIMITS, groupThousands, parseNaira } from '@naira/rules';
import { Upload } from 'lucide-react';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { api } from '../../api/client.ts';
import { useAction, useRead } from '../../api/hooks.ts';
import { showOutcome } from '../../ui/outcome.tsx';
import { Panel } from '../../ui/page.tsx';
import { ErrorNotice, Loading } from '../../ui/states.tsx';
import { FilePreview, type Report } from './file-preview.tsx';

type Kind = PosImport['kind'];
type Query = QueryOf<'POST /ops/v1/pos/settlement-files'>;

const MOST_LISTED = 200;
const COLUMNS = {
  settlements: 'Terminal ID, Date, Gross and Charges',
  sales: 'Terminal ID, RRN, Date Time, Amount and Status',
};

function send(kind: Kind, file: File, query: Query): Promise<Report> {
  const form = new FormData();
  form.set('file', file);
  return api(kind === 'sales' ? 'POST /ops/v1/pos/sales-files' : 'POST /ops/v1/pos/settlement-files', {
    query,
    form,
  });
}

export function UploadPanel({ kind, kindControl }: { kind: Kind; kindControl: ReactNode }): ReactNode {
  const [chosen, setChosen] = useState<{ file: File; key: number }>();
  const resetInput = useRef<() => void>(null);
  function choose(file: File | null): void {
    if (file) setChosen({ file, key: Date.now() });
    // Lets a corrected file of the same name be chosen again.
    resetInput.current?.();
  }
  return (
    <Panel
      title={chosen ? `Preview of ${chosen.file.name}` : 'Import a file'}
      hint={`CSV or xlsx in naira, with ${COLUMNS[kind]}. Up to ${groupThousands(String(POS_FILE_LIMITS.lines))} lines and ${POS_FILE_LIMITS.megabytes} MB.`}
      actions={
        <>
          {kindControl}
          <FileButton resetRef={resetInput} accept=".csv,.tsv,.txt,.xlsx" onChange={choose}>
            {(props) => (
              <Button
                {...props}
                size="xs"
                variant={chosen ? 'default' : 'filled'}
                leftSection={<Upload size={14} />}
              >
                {chosen ? 'Choose another' : 'Choose a file'}
              </Button>
            )}
          </FileButton>
        </>
      }
    >
      {chosen && (
        <ChosenFile
          key={`${kind} ${chosen.key}`}
          kind={kind}
          file={chosen.file}
          onDone={() => setChosen(undefined)}
        />
      )}
    </Panel>
  );
}

function ChosenFile({ kind, file, onDone }: { kind: Kind; file: File; onDone: () => void }): ReactNode {
  const preview = useAction(() => send(kind, file, { dryRun: true, listed: MOST_LISTED }));
  const { mutate: readPreview } = preview;
  useEffect(() => readPreview(), [readPreview]);

  const needsDeposit = useRead('GET /v1/config').data?.mode === 'live' && kind === 'settlements';
  const [deposit, setDeposit] = useState({ reference: '', amount: '' });
  const store = useAction(async () => {
    const backing = { depositReference: deposit.reference, depositKobo: parseNaira(deposit.amount) };
    const report = await send(kind, file, { listed: 0, ...(needsDeposit && backing) });
    showOutcome(`Imported ${countRows(report.fresh.count)}`, report);
    onDone();
  });

  if (!preview.data) return preview.error ? <ErrorNotice error={preview.error} /> : <Loading />;
  const { fresh, problemCount } = preview.data;
  return (
    <>
      <FilePreview report={preview.data} />
      <ErrorNotice error={store.error} />
      <Group align="flex-end" justify="flex-end" gap="xs">
        {needsDeposit && (
          <>
            <TextInput
              label="Acquirer's deposit reference"
              value={deposit.reference}
              onChange={({ target }) => setDeposit({ ...deposit, reference: target.value })}
            />
            <TextInput
              label="Deposit in naira"
              inputMode="decimal"
              value={deposit.amount}
              onChange={({ target }) => setDeposit({ ...deposit, amount: target.value })}
            />
          </>
        )}
        {problemCount > 0 && fresh.count > 0 && (
          <Text c="dimmed" pb={8}>
            Lines with a problem are left out.
          </Text>
        )}
        <Button variant="default" onClick={onDone}>
          Cancel
        </Button>
        <Button disabled={fresh.count === 0} loading={store.isPending} onClick={() => store.mutate()}>
          {fresh.count === 0 ? 'Nothing new to import' : `Import ${countRows(fresh.count)}`}
        </Button>
      </Group>
    </>
  );
}

function countRows(count: number): string {
  return count === 1 ? '1 row' : `${groupThousands(String(count))} rows`;
}
