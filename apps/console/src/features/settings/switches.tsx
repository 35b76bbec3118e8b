import { Stack, Switch, Text, Textarea } from '@mantine/core';
import { SETTING_LABELS, describeChanges, withSetting } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { inWords } from '../../ui/values.tsx';
import { type Versioned, changeSettings } from './change-settings.ts';

export function Maintenance({ current }: { current: Versioned }): ReactNode {
  const { maintenance } = current.config;
  const [message, setMessage] = useState(maintenance.message);
  const changeTo = (wanted: typeof maintenance) => (reason: string) =>
    changeSettings(current, { ...current.config, maintenance: wanted }, reason);
  const action = maintenance.on ? (
    <Decision
      key="resume"
      label="Resume payments"
      look="main"
      done="Payments have resumed."
      decide={changeTo({ ...maintenance, on: false })}
    />
  ) : (
    <Decision
      key="pause"
      label="Pause payments"
      look="danger"
      explanation="This takes effect at once, for every customer."
      done="New payments are paused."
      decide={changeTo({ on: true, message })}
    >
      <Textarea
        label={SETTING_LABELS['maintenance.message']}
        value={message}
        onChange={(event) => setMessage(event.target.value)}
      />
    </Decision>
  );
  return (
    <Panel
      title="Maintenance"
      hint="Stops new payments only. Deposits, refunds, re-queries and maturities go on."
      actions={action}
    >
      <Facts
        of={{
          Payments: (
            <StatusBadge
              status={maintenance.on ? 'paused' : 'running'}
              tone={maintenance.on ? 'waiting' : 'good'}
            />
          ),
          'Customers read': maintenance.on && maintenance.message,
        }}
      />
    </Panel>
  );
}

export function BillerSwitches({ current }: { current: Versioned }): ReactNode {
  // Only what was flipped here is kept, so a colleague's switches show through.
  const [flipped, setFlipped] = useState<Record<string, boolean>>({});
  const { disabledBillers } = current.config.bills;
  const isOn = (code: string): boolean => flipped[code] ?? !disabledBillers.includes(code);
  const off = [...new Set([...disabledBillers, ...Object.keys(flipped)])].filter((code) => !isOn(code));
  const edited = withSetting(current.config, 'bills.disabledBillers', off);
  const [change] = describeChanges(current.config, edited);

  async function apply(reason: string): Promise<void> {
    await changeSettings(current, edited, reason);
    setFlipped({});
  }

  return (
    <Panel
      title="Billers"
      hint="One that is off takes no new payments."
      actions={
        <Decision
          label="Apply switches"
          look="main"
          disabled={!change}
          explanation={change}
          done="The switches are in force."
          decide={apply}
        />
      }
    >
      <Loaded query={useRead('GET /ops/v1/config/billers')}>
        {({ items }) => (
          <div style={{ columnWidth: 220 }}>
            {[...new Set(items.map(({ category }) => category))].map((category) => (
              <Stack key={category} gap={8} pb="lg" style={{ breakInside: 'avoid' }}>
                <Text c="dimmed" fw={600} size="xs">
                  {inWords(category)}
                </Text>
                {items
                  .filter((biller) => biller.category === category)
                  .map(({ code, name }) => (
                    <Switch
                      key={code}
                      label={name}
                      checked={isOn(code)}
                      onChange={(event) => setFlipped({ ...flipped, [code]: event.target.checked })}
                    />
                  ))}
              </Stack>
            ))}
          </div>
        )}
      </Loaded>
    </Panel>
  );
}
