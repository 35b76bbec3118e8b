import { Button, Group, Text } from '@mantine/core';
import { SETTING_GROUPS, type SettingPath, describeChanges } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../api/hooks.ts';
import { Decision } from '../../ui/decision.tsx';
import { Panel } from '../../ui/page.tsx';
import { WaitingApproval } from '../../ui/waiting-approval.tsx';
import { type Versioned, changeSettings } from './change-settings.ts';
import { SettingField } from './setting-field.tsx';
import { EDITABLE_PATHS, type Typed, type TypedSettings, asTyped, readTyped } from './typed-settings.ts';

export function ValuesForm({ current }: { current: Versioned }): ReactNode {
  // Follows the live config until the first edit, then holds the version that is being edited.
  const [draft, setDraft] = useState<{ base: Versioned; edits: TypedSettings }>();
  const { base, edits } = draft ?? { base: current, edits: {} };
  const { config, errors } = readTyped(base.config, edits);
  const changes = describeChanges(base.config, config);
  const hasErrors = Object.keys(errors).length > 0;
  const waiting = usePages('GET /ops/v1/approvals', { query: { limit: 100 } }).data?.filter(
    ({ kind }) => kind === 'config',
  );

  async function send(reason: string): Promise<unknown> {
    const answer = await changeSettings(base, config, reason);
    setDraft(undefined);
    return answer;
  }

  const field = (path: SettingPath): ReactNode => (
    <SettingField
      key={path}
      path={path}
      typed={edits[path] ?? asTyped(base.config, path)}
      error={errors[path]}
      onChange={(typed: Typed) => setDraft({ base, edits: { ...edits, [path]: typed } })}
    />
  );

  return (
    <>
      {waiting?.map(({ id, summary }) => (
        <WaitingApproval key={id} id={id}>
          {summary.replaceAll('\n', '; ')}.
        </WaitingApproval>
      ))}
      <Group
        justify="space-between"
        pos="sticky"
        top={0}
        py={6}
        my={-6}
        bg="var(--page)"
        style={{ zIndex: 2 }}
      >
        <Text c={hasErrors ? 'var(--bad)' : 'dimmed'} role="status">
          {hasErrors
            ? 'Some values need correcting.'
            : 'A colleague must approve any change. Plans and loans keep the rate they started with.'}
        </Text>
        <Group gap="xs">
          {draft && (
            <Button variant="default" size="xs" onClick={() => setDraft(undefined)}>
              Discard
            </Button>
          )}
          <Decision
            label="Send for approval"
            look="main"
            disabled={hasErrors || changes.length === 0}
            explanation={changes.map((change) => (
              <div key={change}>{change}</div>
            ))}
            done="The settings are changed."
            decide={send}
          />
        </Group>
      </Group>
      <div style={{ columnWidth: 340, columnGap: 16 }}>
        {Object.entries(SETTING_GROUPS).map(([group, title]) => {
          const paths = EDITABLE_PATHS.filter((path) => path.startsWith(`${group}.`));
          return (
            paths.length > 0 && (
              <div key={group} style={{ breakInside: 'avoid', paddingBottom: 16 }}>
                <Panel title={title}>{paths.map(field)}</Panel>
              </div>
            )
          );
        })}
      </div>
    </>
  );
}
