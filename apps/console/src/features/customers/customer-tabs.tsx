import { Stack, Tabs } from '@mantine/core';
import { hasRole } from '@naira/contract/client';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useStaff } from '../../api/session.ts';
import { useFeatures } from '../../feature.ts';

export function CustomerTabs({ customerId }: { customerId: string }): ReactNode {
  const { tab } = useParams();
  const { role } = useStaff();
  const navigate = useNavigate();
  const panels = useFeatures()
    .flatMap((feature) => feature.customerPanels ?? [])
    .filter((panel) => hasRole(role, panel.role ?? 'support'))
    .map((panel) => ({ ...panel, slug: panel.title.toLowerCase().replaceAll(' ', '-') }));
  const open = panels.find(({ slug }) => slug === tab) ?? panels[0];
  if (!open) return null;
  return (
    <Tabs
      value={open.slug}
      onChange={(slug) => void navigate(`/customers/${customerId}/${slug}`, { replace: true })}
    >
      <Tabs.List>
        {panels.map(({ slug, title }) => (
          <Tabs.Tab key={slug} value={slug}>
            {title}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={open.slug} pt="md">
        <Stack>
          <open.Component customerId={customerId} />
        </Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
