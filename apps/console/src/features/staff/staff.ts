import { ScrollText, Users } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { PasswordPage } from './password-page.tsx';
import { CustomerStaffLog, StaffLogPage } from './staff-log.tsx';
import { StaffPage } from './staff-page.tsx';

export const staff: ConsoleFeature = {
  pages: [
    {
      path: 'staff',
      title: 'Staff',
      role: 'admin',
      Component: StaffPage,
      nav: { section: 'Manage', icon: Users },
    },
    {
      path: 'staff-log/:staffId?',
      title: 'Staff log',
      role: 'operations',
      Component: StaffLogPage,
      nav: { section: 'Manage', icon: ScrollText },
    },
    { path: 'password', title: 'Change password', Component: PasswordPage },
  ],
  customerPanels: [{ title: 'Staff actions', role: 'operations', Component: CustomerStaffLog }],
};
