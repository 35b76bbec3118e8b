import { Button, Menu, useComputedColorScheme, useMantineColorScheme } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { ChevronDown, KeyRound, LogOut, SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../api/client.ts';
import { keepToken, useStaff } from '../api/session.ts';
import { inWords } from '../ui/values.tsx';

function logOut(): void {
  api('POST /ops/v1/auth/log-out')
    .catch(() =>
      notifications.show({
        color: 'red',
        message: 'You are logged out of this browser, but the server could not be told.',
      }),
    )
    .finally(() => keepToken(undefined));
}

export function AccountMenu(): ReactNode {
  const { name, email, role } = useStaff();
  const { setColorScheme } = useMantineColorScheme();
  const otherScheme = useComputedColorScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <Button variant="default" bd="none" size="xs" fz="sm" rightSection={<ChevronDown size={14} />}>
          {name}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          {inWords(role)} · {email}
        </Menu.Label>
        <Menu.Item leftSection={<SunMoon size={15} />} onClick={() => setColorScheme(otherScheme)}>
          Use the {otherScheme} theme
        </Menu.Item>
        <Menu.Item leftSection={<KeyRound size={15} />} component={Link} to="/password">
          Change password
        </Menu.Item>
        <Menu.Item leftSection={<LogOut size={15} />} onClick={logOut}>
          Log out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
