import { Button } from '@mantine/core';
import { Compass, Lock, TriangleAlert } from 'lucide-react';
import { type ReactNode, Suspense } from 'react';
import { type DataRouter, createBrowserRouter } from 'react-router';
import { useStaff } from '../api/session.ts';
import { type ConsoleFeature, type ConsolePage, mayOpen } from '../feature.ts';
import { Empty, Loading } from '../ui/states.tsx';
import { SignInGate } from './sign-in-gate.tsx';

const lost = (
  <Empty icon={Compass} title="There is no page here" hint="Choose one from the side bar, or search." />
);
const broken = (
  <Empty
    icon={TriangleAlert}
    title="This page stopped working"
    hint="Reloading usually mends it, above all after an upgrade."
  >
    <Button variant="default" size="xs" onClick={() => location.reload()}>
      Reload
    </Button>
  </Empty>
);

export function createRouter(features: readonly ConsoleFeature[]): DataRouter {
  const pages = features
    .flatMap((feature) => feature.pages ?? [])
    .map((page) => ({
      path: page.path,
      element: <GuardedPage key={page.path} page={page} />,
      errorElement: broken,
    }));
  return createBrowserRouter(
    [
      {
        element: <SignInGate />,
        errorElement: broken,
        children: [...pages, { path: '*', element: lost }],
      },
    ],
    { basename: '/console' },
  );
}

function GuardedPage({ page }: { page: ConsolePage }): ReactNode {
  if (!mayOpen(useStaff(), page)) {
    return (
      <Empty
        icon={Lock}
        title="Your role cannot open this page"
        hint="An administrator can change your role."
      />
    );
  }
  return (
    <Suspense fallback={<Loading />}>
      <title>{`${page.title} · Naira Wallet console`}</title>
      <page.Component />
    </Suspense>
  );
}
