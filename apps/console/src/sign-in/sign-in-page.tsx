import { Anchor, Center, Paper, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { SetUpForm } from './set-up-form.tsx';
import { SignInForm } from './sign-in-form.tsx';

export function SignInPage(): ReactNode {
  const [isSettingUp, { toggle, close }] = useDisclosure();
  return (
    <Center component="main" mih="100vh" bg="var(--brand)" p="md">
      <Paper w={400} p={32} radius={16}>
        <Stack>
          <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={40} />
          <Title order={1}>Naira Wallet console</Title>
          {isSettingUp ? <SetUpForm onDone={close} /> : <SignInForm />}
          <Anchor component="button" onClick={toggle}>
            {isSettingUp ? 'Back to sign-in' : 'I have a setup code'}
          </Anchor>
        </Stack>
      </Paper>
    </Center>
  );
}
