import { Button, Group, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useField } from '@mantine/form';
import type { PosImport, QueryOf } from '@naira/contract';
import { countOf } from '@naira/rules';
import { type ReactNode, useEffect } from 'react';
import { api } from '../../api/client.ts';
import { useAction } from '../../api/hooks.ts';
import { useStaff } from '../../api/session.ts';
import { useAmountField } from '../../ui/amount-field.tsx';
import { showOutcome } from '../../ui/outcome.tsx';
import { ErrorNotice, Loading } from '../../ui/states.tsx';
import { FilePreview, type Report } from './file-preview.tsx';

type Kind = PosImport['kind'];
type Query = QueryOf<'POST /ops/v1/pos/settlement-files'>;

const MOST_LISTED = 200;

function send(kind: Kind, file: File, query: Query): Promise<Report> {
  const form = new FormData();
  form.set('file', file);
  return api(kind === 'sales' ? 'POST /ops/v1/pos/sales-files' : 'POST /ops/v1/pos/settlement-files', {
    query,
    form,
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
  const reference = useField({
    initialValue: '',
    validate: isNotEmpty('Enter the reference on the bank statement.'),
  });
  const deposit = useAmountField('Amount deposited', { allowZero: true });
  const store = useAction(async () => {
    const backing = { depositReference: reference.getValue(), depositKobo: deposit.amountKobo };
    const report = await send(kind, file, { listed: 0, ...(needsDeposit && backing) });
    showOutcome(`Imported ${countOf(report.fresh.count, 'row')}`, report);
    onDone();
  });

  function submit(): void {
    if (needsDeposit) {
      void reference.validate();
      if (!deposit.validate() || reference.getValue().trim() === '') return;
    }
    store.mutate();
  }

  if (!preview.data) return preview.error ? <ErrorNotice error={preview.error} /> : <Loading />;
  const { fresh, problemCount } = preview.data;
  return (
    <>
      <FilePreview report={preview.data} />
      {needsDeposit && fresh.count > 0 && (
        <Group align="flex-start" justify="flex-end" gap="xs">
          <TextInput label="Acquirer's deposit reference" {...reference.getInputProps()} />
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
