import { Tabs, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { usePages, useRead } from '../../api/hooks.ts';
import { Page, Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { BillerSwitches, Maintenance } from './switches.tsx';
import { ValuesForm } from './values-form.tsx';

const TABS = { values: 'Fees, limits and rates', switches: 'Switches', history: 'History' };
const COLUMN = { display: 'flex', flexDirection: 'column', gap: 16, paddingTop: 16 } as const;

export function SettingsPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const tab = Object.keys(TABS).find((name) => name === params.get('tab')) ?? 'values';
  return (
    <Page title="Settings">
      <Loaded query={useRead('GET /ops/v1/config')}>
        {(current) => (
          <Tabs value={tab} onChange={(chosen) => setParams({ tab: chosen ?? '' })}>
            <Tabs.List>
              {Object.entries(TABS).map(([name, title]) => (
                <Tabs.Tab key={name} value={name}>
                  {title}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel value="values">
              <div style={COLUMN}>
                <ValuesForm current={current} />
              </div>
            </Tabs.Panel>
            <Tabs.Panel value="switches">
              <div style={COLUMN}>
                <Maintenance current={current} />
                <BillerSwitches current={current} />
              </div>
            </Tabs.Panel>
            <Tabs.Panel value="history" pt="md">
              <History />
            </Tabs.Panel>
          </Tabs>
        )}
      </Loaded>
    </Page>
  );
}

function History(): ReactNode {
  return (
    <Panel>
      <PagedTable
        pages={usePages('GET /ops/v1/config/changes')}
        empty="No changes"
        columns={[
          { title: 'When', moment: ({ createdAt }) => createdAt },
          {
            title: 'Change',
            cell: ({ changes }) =>
              changes.length > 0
                ? changes.map((change) => <Text key={change}>{change}</Text>)
                : 'The first settings',
          },
          { title: 'By', cell: ({ changedBy }) => changedBy?.name },
          { title: 'Reason', cell: ({ reason }) => reason },
        ]}
      />
    </Panel>
  );
}
