import { Refusal } from '@naira/contract/client';
import { parsePhone } from '@naira/rules';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Search from 'lucide-react-native/icons/search';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { messageOf, useApi } from '../../api';
import { Button, type FieldProps, Notice, Stack, TextField } from '../../ui';

type GuarantorLookup = UseQueryResult<{ name: string }>;

export function useGuarantorLookup(typedPhone: string): GuarantorLookup {
  const phone = parsePhone(typedPhone);
  return useApi(
    'POST /v1/loans/guarantor-look-ups',
    { body: { phone: phone ?? '' } },
    { enabled: Boolean(phone) },
  );
}

interface GuarantorFieldProps extends FieldProps<string> {
  label: string;
  lookup: GuarantorLookup;
}

export function GuarantorField({ lookup, error, ...field }: GuarantorFieldProps): ReactNode {
  const { data, error: failure, isFetching } = lookup;
  const isFinal = failure instanceof Refusal && failure.code === 'invalid_input';
  return (
    <Stack gap="sm">
      <TextField
        kind="phone"
        autoComplete="off"
        placeholder="Their phone number"
        error={isFinal ? failure.message : error}
        {...field}
      />
      {data && !error && <Notice tone="success" icon={BadgeCheck} title={data.name} />}
      {!data && isFetching && <Notice icon={Search} message="Finding their name…" />}
      {!data && !isFetching && failure && !isFinal && (
        <Notice tone="danger" message={messageOf(failure)}>
          <Button label="Retry" variant="plain" isSmall needsNetwork onPress={() => lookup.refetch()} />
        </Notice>
      )}
    </Stack>
  );
}
