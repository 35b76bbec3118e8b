import { Button, Checkbox, Code, Image, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Enrolment } from '@naira/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { renderSVG } from 'uqr';
import { api } from '../api/client.ts';
import { useRead } from '../api/hooks.ts';
import { keepToken } from '../api/session.ts';
import { ErrorNotice } from '../ui/states.tsx';

export function SignInForm(): ReactNode {
  const isSandbox = useRead('GET /v1/config').data?.mode === 'sandbox';
  const form = useForm({ initialValues: { email: '', password: '', code: '', enrol: false } });
  const [codeStep, setCodeStep] = useState<{ enrolment: Enrolment | null }>();
  const signIn = useMutation({
    mutationFn: ({ code, ...body }: typeof form.values) =>
      api('POST /ops/v1/auth/sign-in', { body: codeStep ? { ...body, code } : body }),
    onSuccess: ({ accessToken, enrolment }) =>
      accessToken ? keepToken(accessToken) : setCodeStep({ enrolment }),
  });

  return (
    <form onSubmit={form.onSubmit((values) => signIn.mutate(values))}>
      <Stack>
        {codeStep ? (
          <>
            {codeStep.enrolment && <EnrolmentCode {...codeStep.enrolment} />}
            <TextInput
              key="code"
              label="Authenticator code"
              description="The 6 digits in your authenticator app"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              {...form.getInputProps('code')}
            />
          </>
        ) : (
          <>
            <TextInput
              label="Email"
              type="email"
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
            <PasswordInput
              label="Password"
              autoComplete="current-password"
              {...form.getInputProps('password')}
            />
            {isSandbox && (
              <Checkbox
                label="Set up an authenticator app"
                description="Optional in the sandbox. The server prints two administrators' passwords when it starts."
                {...form.getInputProps('enrol', { type: 'checkbox' })}
              />
            )}
          </>
        )}
        <ErrorNotice error={signIn.error} />
        <Button type="submit" loading={signIn.isPending}>
          Sign in
        </Button>
      </Stack>
    </form>
  );
}

function EnrolmentCode({ uri, secret }: Enrolment): ReactNode {
  return (
    <>
      <Text>
        Scan this with an authenticator app, or type the key into it. Every sign-in will then ask for its
        code.
      </Text>
      <Image
        alt="QR code of the key"
        w={180}
        mx="auto"
        src={`data:image/svg+xml,${encodeURIComponent(renderSVG(uri, { border: 3 }))}`}
      />
      <Code ta="center" data-testid="authenticator-key">
        {secret.replace(/(.{4})(?=.)/g, '$1 ')}
      </Code>
    </>
  );
}
