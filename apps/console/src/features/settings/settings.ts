import { SlidersHorizontal } from 'lucide-react';
import type { ConsoleFeature } from '../../feature.ts';
import { SettingsPage } from './settings-page.tsx';

export const settings: ConsoleFeature = {
  pages: [
    {
      path: 'settings',
      title: 'Settings',
      role: 'operations',
      Component: SettingsPage,
      nav: { section: 'Manage', icon: SlidersHorizontal },
    },
  ],
};
