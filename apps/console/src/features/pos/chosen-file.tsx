import { Button, Group, Text } from '@mantine/core';
import type { PosImport, QueryOf } from '@naira/contract';
import { countOf } from '@naira/rules';
import { type ReactNode, useEffect } from 'react';
import { api, formOf } from '../../api/client.ts';
import { useAction } from '../../api/hooks.ts';
import { useStaff } from '../../api/session.ts';
import { useAmountField } from '../../ui/amount-field.tsx';
import { showOutcome } from '../../ui/outcome.tsx';
import { ErrorNotice, Loading } from '../../ui/states.tsx';
import { useTextField } from '../../ui/text-field.tsx';
import { FilePreview, type Report } from './file-preview.tsx';

type Kind = PosImport['kind'];
type Query = QueryOf<'POST /ops/v1/pos/settlement-files'>;

const MOST_LISTED = 200;

function send(kind: Kind, file: File, query: Query): Promise<Report> {
  return api(kind === 'sales' ? 'POST /ops/v1/pos/sales-files' : 'POST /ops/v1/pos/settlement-files', {
    query,
    form: formOf(file),
  });
}

export function ChosenFile({
  kind,
  file,
  onDone,
}: {
  kind: Kind;
  file: File;
  onDone: () => void;
}): ReactNode {
  const preview = useAction(() => send(kind, file, { dryRun: true, listed: MOST_LISTED }));
  const { mutate: readPreview } = preview;
  useEffect(() => readPreview(), [readPreview]);

  const needsDeposit = useStaff().mode === 'live' && kind === 'settlements';
  const reference = useTextField(
    "Acquirer's deposit reference",
    'Enter the reference on the bank statement.',
  );
  const deposit = useAmountField('Amount deposited', { allowZero: true });
  const store = useAction(async () => {
    const backing = { depositReference: reference.text, depositKobo: deposit.amountKobo };
    const report = await send(kind, file, { listed: 0, ...(needsDeposit && backing) });
    showOutcome(`Imported ${countOf(report.fresh.count, 'row')}`, report);
    onDone();
  });

  function submit(): void {
    if (!needsDeposit || [reference.validate(), deposit.validate()].every(Boolean)) store.mutate();
  }

  if (!preview.data) return preview.error ? <ErrorNotice error={preview.error} /> : <Loading />;
  const { fresh, problemCount } = preview.data;
  return (
    <>
      <FilePreview report={preview.data} />
      {needsDeposit && fresh.count > 0 && (
        <Group align="flex-start" justify="flex-end" gap="xs">
          {reference.field}
          {deposit.field}
        </Group>
      )}
      <ErrorNotice error={store.error} />
      <Group justify="flex-end" gap="xs">
        {problemCount > 0 && fresh.count > 0 && <Text c="dimmed">Lines with a problem are left out.</Text>}
        <Button variant="default" onClick={onDone}>
          Cancel
        </Button>
        <Button disabled={fresh.count === 0} loading={store.isPending} onClick={submit}>
          {fresh.count === 0 ? 'Nothing new to import' : `Import ${countOf(fresh.count, 'row')}`}
        </Button>
      </Group>
    </>
  );
}
