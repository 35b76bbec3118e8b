import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { hasLength, matchesField } from '@mantine/form';
import { SHORTEST_STAFF_PASSWORD } from '@naira/rules';
import type { ReactNode } from 'react';

export const NEW_PASSWORD_RULES = {
  password: hasLength(
    { min: SHORTEST_STAFF_PASSWORD },
    `Use at least ${SHORTEST_STAFF_PASSWORD} characters.`,
  ),
  repeated: matchesField('password', 'The two passwords differ.'),
};

export function NewPasswordFields({
  propsOf,
}: {
  propsOf: (field: 'password' | 'repeated') => PasswordInputProps;
}): ReactNode {
  return (
    <>
      <PasswordInput label="New password" autoComplete="new-password" {...propsOf('password')} />
      <PasswordInput label="Type it again" autoComplete="new-password" {...propsOf('repeated')} />
    </>
  );
}
