import { Button, FileButton } from '@mantine/core';
import type { PosImport } from '@naira/contract';
import { POS_FILE_LIMITS, formatCount } from '@naira/rules';
import { Upload } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { Panel } from '../../ui/page.tsx';
import { ChosenFile } from './chosen-file.tsx';

type Kind = PosImport['kind'];

const COLUMNS = {
  settlements: 'Terminal ID, Date, Gross and Charges',
  sales: 'Terminal ID, RRN, Date Time, Amount and Status',
};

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
      hint={`CSV or xlsx in naira, with ${COLUMNS[kind]}. Up to ${formatCount(POS_FILE_LIMITS.lines)} lines and ${POS_FILE_LIMITS.megabytes} MB.`}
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
