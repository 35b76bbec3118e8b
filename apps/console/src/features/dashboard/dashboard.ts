import { LayoutDashboard } from 'lucide-react';
import { lazy } from 'react';
import type { ConsoleFeature } from '../../feature.ts';

// The charts weigh as much as all the rest of the console.
const DashboardPage = lazy(async () => ({ default: (await import('./dashboard-page.tsx')).DashboardPage }));

export const dashboard: ConsoleFeature = {
  pages: [
    {
      path: '',
      title: 'Dashboard',
      Component: DashboardPage,
      nav: { section: 'Overview', icon: LayoutDashboard },
    },
  ],
};
