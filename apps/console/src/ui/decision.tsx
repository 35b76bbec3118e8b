import { Button, Group, Modal, Stack, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler, useDisclosure } from '@mantine/hooks';
import type { StaffRole } from '@naira/contract';
import { type ReactNode, useState } from 'react';
import { useAction } from '../api/hooks.ts';
import { useHasRole } from '../api/session.ts';
import { showOutcome } from './outcome.tsx';
import { ErrorNotice } from './states.tsx';

interface DecisionProps {
  /** The button that opens the dialog, and the one that confirms it. */
  label: string;
  title?: string;
  /** What will happen. */
  explanation?: ReactNode;
  reasonLabel?: string;
  /** Said on success. An answer with an `approvalId` says "Sent for second approval" instead. */
  done: string;
  look?: 'main' | 'plain' | 'danger';
  size?: 'compact-sm' | 'xs' | 'sm';
  /** Hidden from lower roles. */
  role?: StaffRole;
  disabled?: boolean;
  /** More fields, above the reason. */
  children?: ReactNode;
  /** Checks those fields. False keeps the dialog open. */
  validate?: () => boolean;
  decide: (reason: string) => Promise<unknown>;
}

/** A button whose dialog asks for the reason that the staff log keeps. A refusal leaves all that was typed. */
export function Decision({ label, look = 'plain', size = 'xs', ...props }: DecisionProps): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState<string>();
  const action = useAction(async () => {
    showOutcome(props.done, await props.decide(reason.trim()));
    close();
    setReason('');
  });

  function submit(): void {
    const hasReason = reason.trim() !== '';
    setReasonError(hasReason ? undefined : 'Fill this in. The staff log keeps it.');
    if ((props.validate?.() ?? true) && hasReason && !action.isPending) action.mutate();
  }

  if (!useHasRole(props.role)) return null;
  return (
    <>
      <Button
        size={size}
        variant={look === 'main' ? 'filled' : 'default'}
        c={look === 'danger' && !props.disabled ? 'var(--bad)' : undefined}
        disabled={props.disabled}
        onClick={() => {
          action.reset();
          open();
        }}
      >
        {label}
      </Button>
      <Modal opened={isOpen} onClose={close} title={props.title ?? label}>
        <form
          noValidate
          onSubmit={(event) => {
            event.preventDefault();
            event.stopPropagation();
            submit();
          }}
          onKeyDown={getHotkeyHandler([['mod+Enter', submit]])}
        >
          <Stack gap="sm">
            {props.explanation && (
              <Text component="div" c="dimmed">
                {props.explanation}
              </Text>
            )}
            {props.children}
            <Textarea
              data-autofocus={!props.children || undefined}
              label={props.reasonLabel ?? 'Reason'}
              rows={3}
              value={reason}
              error={reasonError}
              onChange={(event) => setReason(event.target.value)}
            />
            <ErrorNotice error={action.error} />
            <Group justify="flex-end" gap="xs">
              <Button variant="default" onClick={close}>
                Cancel
              </Button>
              <Button type="submit" color={look === 'danger' ? 'red' : undefined} loading={action.isPending}>
                {label}
              </Button>
            </Group>
          </Stack>
        </form>
      </Modal>
    </>
  );
}
