import { Group, Radio, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Colleague, StaffRole } from '@naira/contract';
import { STAFF_ROLES } from '@naira/contract/client';
import { IDENTITY_HINTS, parseEmail, parseName } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/client.ts';
import { Decision } from '../../ui/decision.tsx';
import { inWords } from '../../ui/values.tsx';

const NEEDS_APPROVAL = 'Another administrator must approve it.';
const DUTIES: Record<StaffRole, string> = {
  support: 'Looks customers up, answers chats and can freeze an account',
  operations: 'Also decides cases, loans and filings, and changes settings',
  admin: 'Also manages staff',
};

function RoleField({
  value,
  onChange,
}: {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
}): ReactNode {
  return (
    <Radio.Group label="Role" value={value} onChange={onChange}>
      <Stack gap="xs" mt={6}>
        {STAFF_ROLES.map((role) => (
          <Radio key={role} value={role} label={inWords(role)} description={DUTIES[role]} />
        ))}
      </Stack>
    </Radio.Group>
  );
}

export function AddMember(): ReactNode {
  const form = useForm<Pick<Colleague, 'name' | 'email' | 'role'>>({
    initialValues: { name: '', email: '', role: 'support' },
    validate: {
      name: (name) => (parseName(name) ? null : IDENTITY_HINTS.name),
      email: (email) => (parseEmail(email) ? null : IDENTITY_HINTS.email),
    },
  });

  async function add(reason: string): Promise<unknown> {
    const answer = await api('POST /ops/v1/staff', { body: { ...form.values, reason } });
    form.reset();
    return answer;
  }

  return (
    <Decision
      label="Add someone"
      look="main"
      explanation={NEEDS_APPROVAL}
      done="Added."
      validate={() => !form.validate().hasErrors}
      decide={add}
    >
      <TextInput data-autofocus label="Name" {...form.getInputProps('name')} />
      <TextInput label="Email" type="email" {...form.getInputProps('email')} />
      <RoleField value={form.values.role} onChange={(role) => form.setFieldValue('role', role)} />
    </Decision>
  );
}

export function MemberActions({ id, name, role: heldRole }: Colleague): ReactNode {
  const [role, setRole] = useState(heldRole);
  const params = { id };
  return (
    <Group gap={6} wrap="nowrap" justify="flex-end">
      <Decision
        label="Change role"
        title={`Change the role of ${name}`}
        explanation={NEEDS_APPROVAL}
        done="Changed."
        decide={(reason) => api('POST /ops/v1/staff/:id/role', { params, body: { role, reason } })}
      >
        <RoleField value={role} onChange={setRole} />
      </Decision>
      <Decision
        label="Reset"
        title={`Reset the sign-in of ${name}`}
        explanation={`Their password and authenticator give way to a new setup code. ${NEEDS_APPROVAL}`}
        done="Reset."
        decide={(reason) => api('POST /ops/v1/staff/:id/reset', { params, body: { reason } })}
      />
      <Decision
        label="Remove"
        look="danger"
        title={`Remove ${name}`}
        explanation="They are signed out at once. What they did stays in the log."
        done={`${name} is removed.`}
        decide={(reason) => api('POST /ops/v1/staff/:id/removal', { params, body: { reason } })}
      />
    </Group>
  );
}
