import { Button, CloseButton, Group, Input, Stack, Switch, Text, TextInput } from '@mantine/core';
import { SETTING_LABELS, type SettingPath } from '@naira/rules';
import type { ReactNode } from 'react';
import type { Typed, TypedBand } from './typed-settings.ts';

interface FieldProps<Value> {
  typed: Value;
  error: string | undefined;
  onChange: (typed: Value) => void;
}

const NUMBER = { size: 'xs', inputMode: 'decimal', autoComplete: 'off' } as const;
const NUMBER_STYLE = { textAlign: 'right', fontSize: 13, fontVariantNumeric: 'tabular-nums' } as const;
const LABEL_BESIDE = {
  root: { display: 'grid', gridTemplateColumns: '1fr 128px', alignItems: 'center', columnGap: 8 },
  label: { fontSize: 13, fontWeight: 400 },
  error: { gridColumn: '1 / 3', fontSize: 12 },
  input: NUMBER_STYLE,
};

export function SettingField({
  path,
  typed,
  error,
  onChange,
}: FieldProps<Typed> & { path: SettingPath }): ReactNode {
  const label = SETTING_LABELS[path];
  if (Array.isArray(typed)) return <FeeBands typed={typed} error={error} onChange={onChange} />;
  if (typeof typed === 'boolean') {
    return (
      <Switch
        label={<b>{label}</b>}
        labelPosition="left"
        styles={{ body: { justifyContent: 'space-between' } }}
        checked={typed}
        onChange={(event) => onChange(event.target.checked)}
      />
    );
  }
  return (
    <TextInput
      {...NUMBER}
      styles={LABEL_BESIDE}
      label={label}
      leftSection={path.endsWith('Kobo') && '₦'}
      rightSection={path.endsWith('Bps') && '%'}
      value={typed}
      error={error}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

function FeeBands({ typed: bands, error, onChange }: FieldProps<TypedBand[]>): ReactNode {
  const input = (band: TypedBand, index: number, part: keyof TypedBand, name: string): ReactNode => (
    <TextInput
      {...NUMBER}
      flex={part === 'fee' ? 2 : 3}
      styles={{ input: NUMBER_STYLE }}
      leftSection="₦"
      aria-label={`${name} of band ${index + 1}`}
      value={band[part]}
      error={Boolean(error)}
      onChange={(event) => onChange(bands.with(index, { ...band, [part]: event.target.value }))}
    />
  );
  return (
    <Stack gap={8}>
      <Group justify="space-between">
        <Text fw={600}>{SETTING_LABELS['transfers.feeBands']}</Text>
        <Button
          variant="default"
          size="compact-xs"
          onClick={() => onChange([...bands, { upTo: '', fee: '' }])}
        >
          Add a band
        </Button>
      </Group>
      {bands.map((band, index) => (
        <Group key={index} gap={8} wrap="nowrap">
          {input(band, index, 'fee', 'Fee')}
          <Text>up to</Text>
          {input(band, index, 'upTo', 'End')}
          <CloseButton
            aria-label={`Remove band ${index + 1}`}
            onClick={() => onChange(bands.toSpliced(index, 1))}
          />
        </Group>
      ))}
      {error && <Input.Error fz={12}>{error}</Input.Error>}
    </Stack>
  );
}
