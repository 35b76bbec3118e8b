import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { useRead } from '../api/hooks.ts';
import { useStaff } from '../api/session.ts';
import { StatusBadge } from '../ui/status-badge.tsx';
import { AccountMenu } from './account-menu.tsx';
import { SearchBox } from './search-box.tsx';
import classes from './shell.module.css';
import { SideBar } from './side-bar.tsx';

export function Shell(): ReactNode {
  const { mode } = useStaff();
  const config = useRead('GET /v1/config');
  return (
    <div className={classes.shell}>
      <SideBar />
      <header className={classes.header}>
        <SearchBox />
        <Group gap="sm" wrap="nowrap">
          {config.isError && <StatusBadge status="Server unreachable" tone="bad" />}
          {config.data?.maintenance.on && <StatusBadge status="Payments are paused" tone="waiting" />}
          {mode === 'sandbox' && <span className={classes.tag}>Sandbox</span>}
          <AccountMenu />
        </Group>
      </header>
      <main id="page" className={classes.main} tabIndex={0}>
        <Outlet />
      </main>
    </div>
  );
}
