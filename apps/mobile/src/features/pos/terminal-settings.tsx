import type { PosTerminal } from '@naira/contract';
import { LONGEST_TERMINAL_LABEL, formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { change } from '../../api';
import {
  Button,
  Card,
  DetailRows,
  FormError,
  Row,
  Section,
  SheetFrame,
  TextField,
  rule,
  toast,
  useConfirm,
  useForm,
  usePresent,
} from '../../ui';

const ENDINGS = {
  active: {
    title: 'Unlink this terminal?',
    message:
      'Takings after today will not be paid to you. Today goes to whoever holds it last. To link it again, we must confirm it again.',
    action: 'Unlink',
  },
  pending_link: {
    title: 'Withdraw this request?',
    message: 'You can ask again at any time.',
    action: 'Withdraw',
  },
};

export function TerminalSettings({ terminal }: { terminal: PosTerminal }): ReactNode {
  const confirm = useConfirm();
  const present = usePresent();
  const ending = terminal.status === 'unlinked' ? undefined : ENDINGS[terminal.status];

  async function end(): Promise<void> {
    if (
      !ending ||
      !(await confirm({ ...ending, action: `Yes, ${ending.action.toLowerCase()}`, isDanger: true }))
    )
      return;
    await change('POST /v1/pos/terminals/:id/unlink', { params: { id: terminal.id } });
  }

  return (
    <Section title="About this terminal">
      <Card>
        <DetailRows
          rows={[
            { label: 'Terminal ID', value: terminal.terminalId, canCopy: true },
            { label: 'Serial number', value: terminal.serial },
            terminal.linkedAt && { label: 'Linked', value: formatDay(terminal.linkedAt) },
          ]}
        />
      </Card>
      {ending && (
        <Row>
          <Button
            label="Rename"
            variant="secondary"
            grow
            needsNetwork
            onPress={() => void present((close) => <RenameSheet terminal={terminal} close={close} />)}
          />
          <Button label={ending.action} variant="danger" grow needsNetwork onPress={end} />
        </Row>
      )}
    </Section>
  );
}

function RenameSheet({ terminal, close }: { terminal: PosTerminal; close: () => void }): ReactNode {
  const form = useForm(
    { label: terminal.label },
    { label: rule.text('Enter a name.', LONGEST_TERMINAL_LABEL) },
  );
  const save = form.submit(async (body) => {
    await change('PATCH /v1/pos/terminals/:id', { params: { id: terminal.id }, body });
    toast('Terminal renamed');
    close();
  });
  return (
    <SheetFrame
      title="Rename terminal"
      onClose={() => close()}
      footer={<Button label="Save" needsNetwork onPress={save} />}
    >
      <TextField label="Name" {...form.field('label')} />
      <FormError form={form} />
    </SheetFrame>
  );
}
